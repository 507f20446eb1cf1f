import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { MAX_COMPACT_FONT_SCALE, SPACING } from './theme';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** A form closes; any other screen goes back. */
  navigation?: 'back' | 'close';
  onNavigate?: () => void;
}

/** `children` are the actions at the end. */
export function ScreenHeader({
  title,
  subtitle,
  navigation = 'back',
  onNavigate = navigateBack,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  return (
    <View style={styles.header}>
      {navigation === 'back' ? (
        <IconButton icon="arrow-left" label="Back" onPress={onNavigate} />
      ) : (
        <IconButton icon="close" label="Close" onPress={onNavigate} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  titles: { flex: 1, paddingRight: SPACING.sm },
});
