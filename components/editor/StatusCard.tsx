import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { toggleAttentionReason } from '../../services/drops/attentionReasons';
import { isComplete } from '../../services/drops/completion';
import { AttentionReasonChips } from '../drops/AttentionReasonChips';
import { StageButtons } from '../drops/StageButtons';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { SPACING } from '../ui/theme';
import { StageDates } from './StageDates';
import type { DropForm } from './useDropForm';

/** On a narrower screen the stage labels do not fit inside the card, and go above it. */
const MIN_INSET_STAGES_WIDTH = 350;

export function StatusCard({ form }: { form: DropForm }) {
  const { values, setValues, storedDrop, isReadOnly } = form;
  const isNarrow = useWindowDimensions().width < MIN_INSET_STAGES_WIDTH;
  const stages = (
    <View style={!isNarrow && styles.stages}>
      <StageButtons
        values={values}
        isComplete={isComplete(values)}
        disabled={isReadOnly}
        onToggle={(stage) => setValues({ [stage]: !values[stage] })}
      />
      {storedDrop && <StageDates drop={storedDrop} values={values} />}
    </View>
  );
  return (
    <>
      {isNarrow && stages}
      <Card>
        {!isNarrow && stages}
        <SwitchRow
          icon="check-circle-outline"
          title="Mark as complete"
          value={values.completeOverride}
          disabled={isReadOnly}
          onChange={(completeOverride) => setValues({ completeOverride })}
        />
        <SwitchRow
          icon="flag-outline"
          title="Needs attention"
          value={values.attention}
          disabled={isReadOnly}
          onChange={(attention) => setValues({ attention })}
        />
        {values.attention && !isReadOnly && (
          <View style={styles.reasons}>
            <AttentionReasonChips
              notes={values.notes}
              onSelect={(reason) =>
                setValues({ notes: toggleAttentionReason(values.notes, reason) })
              }
            />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stages: { padding: SPACING.md, paddingBottom: 0 },
  reasons: { padding: SPACING.md, paddingTop: 0 },
});
