import { View } from 'react-native';

import type { BulkBatch } from '../../services/bulk/bulkBatch';
import { formatCableIds } from '../../services/drops/cableIds';
import { getSizeLabel } from '../../services/models/labels';
import { formatCount } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { SummaryCard, SummaryHeadline } from '../ui/SummaryCard';
import { createThemedStyles, SPACING } from '../ui/theme';

/** Longer IDs get a line each, where they would otherwise break at their dashes. */
const MAX_INLINE_ID_LENGTH = 12;

function describeGroups(groups: readonly string[][]): string {
  const size = groups[0]?.length ?? 1;
  const cableCount = groups.reduce((count, cableIds) => count + cableIds.length, 0);
  const noun = `${getSizeLabel(size).toLowerCase()} ${groups.length === 1 ? 'drop' : 'drops'}`;
  return `${noun} · ${formatCount(cableCount, 'cable')}`;
}

function DropLine({ label, cableIds = ['–'] }: { label: string; cableIds?: readonly string[] }) {
  const styles = useStyles();
  const hasLongIds = cableIds.some((cableId) => cableId.length > MAX_INLINE_ID_LENGTH);
  return (
    <View accessible style={styles.line}>
      <AppText variant="secondary" color="onSummarySurfaceVariant" style={styles.lineLabel}>
        {label}
      </AppText>
      <AppText
        variant={hasLongIds ? 'smallCableId' : 'cableId'}
        color="onSummarySurface"
        style={styles.cableIds}
      >
        {hasLongIds ? cableIds.join('\n') : formatCableIds(cableIds)}
      </AppText>
    </View>
  );
}

/** The live preview. Without a `batch` it keeps its size, so that the fields below stay put. */
export function BatchSummary({ batch }: { batch: BulkBatch | null }) {
  const styles = useStyles();
  const groups = batch?.groups ?? [];
  return (
    <SummaryCard style={styles.card}>
      <SummaryHeadline
        count={groups.length}
        text={batch ? describeGroups(groups) : 'drops to create'}
      />
      <View style={styles.rule} />
      <DropLine label="First" cableIds={groups[0]} />
      <DropLine label="Last" cableIds={groups.at(-1)} />
    </SummaryCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm },
  rule: { height: 1, backgroundColor: colors.summaryOutline },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  lineLabel: { minWidth: 40 },
  cableIds: { flex: 1 },
}));
