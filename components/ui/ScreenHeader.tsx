import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, CompactTextScale } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { SPACING } from './theme';
import { useAndroidBack } from './useAndroidBack';

const NAVIGATION_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** A form closes; any other screen goes back. */
  navigation?: 'back' | 'close';
  /** Leaves a step or a mode instead of the screen. Android's back button calls it too. */
  onNavigate?: () => void;
}

/** `children` are the actions at the end. */
export function ScreenHeader({
  title,
  subtitle,
  navigation = 'back',
  onNavigate,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  useAndroidBack(onNavigate);
  return (
    <View style={styles.header}>
      <CompactTextScale>
        <IconButton {...NAVIGATION_BUTTONS[navigation]} onPress={onNavigate ?? navigateBack} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </CompactTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  titles: { flex: 1, paddingRight: SPACING.sm },
});
