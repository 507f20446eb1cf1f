import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from './theme';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View style={[styles.header, !action && styles.headerWithoutAction]}>
      <AppText
        role="heading"
        variant="secondaryStrong"
        color="onSurfaceVariant"
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  headerWithoutAction: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  title: { flexShrink: 1 },
});
