import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import type { Tone } from './colors';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SPACING } from './theme';

interface EmptyStateProps {
  icon: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  /** The action. */
  children?: ReactNode;
}

/** Fills the free space with an empty, error or result state. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {typeof icon === 'string' ? <IconTile icon={icon} tone={tone} size={72} /> : icon}
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface NoMatchesProps {
  message: string;
  clearLabel?: string;
  onClear: () => void;
}

/** A search or a filter hides every item. */
export function NoMatches({ message, clearLabel = 'Clear filters', onClear }: NoMatchesProps) {
  return (
    <EmptyState icon="magnify" tone="neutral" title="No matches" message={message}>
      <AppButton variant="outlined" label={clearLabel} onPress={onClear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: 20, textAlign: 'center', maxWidth: '100%' },
  message: { marginTop: SPACING.sm, textAlign: 'center', width: '100%', maxWidth: 340 },
  actions: { marginTop: SPACING.xl, gap: SPACING.sm, minWidth: 200, maxWidth: '100%' },
});
