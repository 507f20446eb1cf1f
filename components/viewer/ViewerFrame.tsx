import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { Screen } from '../ui/Screen';
import { SPACING } from '../ui/theme';

/** The screen around an image and its panel. */
export function ViewerFrame({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const { archived } = useProject();
  return (
    <Screen layout="fill" header={header}>
      {archived && (
        <View style={styles.banner}>
          <ArchivedBanner />
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
