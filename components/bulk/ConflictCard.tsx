import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectIdfs } from '../../contexts/store/selectors';
import type { BulkConflict } from '../../services/bulk/bulkBatch';
import { formatCableIds } from '../../services/drops/cableIds';
import { findById } from '../../services/records/records';
import { formatCount, formatList, formatNumber } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SPACING } from '../ui/theme';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 100;

function describeTakenIds({ cableIds, takenIds }: BulkConflict): string {
  if (takenIds.length === cableIds.length) return cableIds.length === 1 ? 'Taken' : 'All taken';
  return `${formatList(takenIds)} ${takenIds.length === 1 ? 'is' : 'are'} taken`;
}

interface ConflictCardProps {
  conflicts: readonly BulkConflict[];
  idfId: string | null;
}

export function ConflictCard({ conflicts, idfId }: ConflictCardProps) {
  const { id: projectId } = useProject();
  const idf = useAppSelector((state) => findById(selectIdfs(state, projectId), idfId));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = conflicts.length - rowCount;
  const countText = formatCount(conflicts.length, 'drop conflicts', 'drops conflict');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="content-duplicate" size={20} color="error" />
        <AppText role="alert" variant="bodyStrong" color="error" style={styles.text}>
          {idf ? `${countText} in ${idf.name}` : countText}
        </AppText>
      </View>
      {conflicts.slice(0, rowCount).map((conflict) => (
        <View accessible key={conflict.cableIds[0]} style={styles.row}>
          <AppText variant="smallCableId" style={styles.text}>
            {formatCableIds(conflict.cableIds)}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
            {describeTakenIds(conflict)}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppButton
          variant="text"
          label={`Show ${formatNumber(Math.min(hiddenCount, PAGE_ROW_COUNT))} more`}
          style={styles.moreButton}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
  moreButton: { marginBottom: -SPACING.sm },
});
