import type { PropsWithChildren } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from './theme';

interface TouchableProps extends AccessibilityProps {
  /** What screen readers announce in place of the children. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  children,
  ...props
}: PropsWithChildren<TouchableProps>) {
  const { ripple } = useColors();
  return (
    <TouchableRipple
      {...props}
      role={role}
      aria-label={label}
      rippleColor={ripple}
      underlayColor={ripple}
      // Clips the ripple to the corners.
      borderless
      // Below Android 9, Paper's own borderless ripple erases the control's background.
      background={{ color: ripple, foreground: true }}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
