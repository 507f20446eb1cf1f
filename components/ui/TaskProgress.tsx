import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { SPACING } from './theme';

interface TaskProgressProps {
  /** The current step: "Adding photo 2 of 5". */
  label: string;
  /** From 0 to 1. Without it only the spinner is shown. */
  fraction?: number;
}

export function TaskProgress({ label, fraction }: TaskProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      style={styles.container}
    >
      <View style={styles.step}>
        <ActivityIndicator size={20} aria-hidden />
        <AppText variant="secondaryStrong" style={styles.label}>
          {label}
        </AppText>
      </View>
      {fraction !== undefined && <ProgressBar count={fraction} totalCount={1} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
