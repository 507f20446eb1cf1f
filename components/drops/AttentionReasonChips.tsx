import { StyleSheet, View } from 'react-native';

import {
  ATTENTION_REASONS,
  canAddAttentionReason,
  hasAttentionReason,
  type AttentionReason,
} from '../../services/drops/attentionReasons';
import { Chip } from '../ui/Chip';
import { SPACING } from '../ui/theme';

interface AttentionReasonChipsProps {
  /** A reason that is in these notes shows as selected, and one that does not fit is disabled. */
  notes?: string;
  onSelect: (reason: AttentionReason) => void;
}

export function AttentionReasonChips({ notes = '', onSelect }: AttentionReasonChipsProps) {
  return (
    <View style={styles.chips}>
      {ATTENTION_REASONS.map((reason) => (
        <Chip
          key={reason}
          label={reason}
          selected={hasAttentionReason(notes, reason)}
          disabled={!canAddAttentionReason(notes, reason)}
          onPress={() => onSelect(reason)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
