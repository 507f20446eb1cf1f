import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getUserMessage } from '../../services/models/errors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createThemedStyles, RADIUS, SPACING } from './theme';

/** Clears the tab bar and a docked button. */
const BOTTOM_OFFSET = 92;

function showMessage(type: 'success' | 'error', message: string, visibilityTime: number): void {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  showMessage('success', message, 3000);
}

/** For a failure outside a form: `dispatch(thunk).catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
  showMessage('error', getUserMessage(error), 6000);
}

function ToastBody({
  icon,
  message,
  isError,
}: {
  icon: IconName;
  message?: string;
  isError?: boolean;
}) {
  const styles = useStyles();
  const color = isError ? 'onError' : 'surface';
  if (!message) return null;
  return (
    <View style={[styles.toast, isError && styles.errorToast]}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="secondaryStrong" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon="check-circle" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert-circle" message={text1} isError />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  // The library avoids the keyboard only on iOS, and there it covers the docked button.
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.onSurface,
  },
  errorToast: { backgroundColor: colors.error },
  message: { flexShrink: 1 },
}));
