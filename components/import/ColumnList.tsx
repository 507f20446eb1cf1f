import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listColumnSamples, type ColumnSample } from '../../services/import/columns/columnChoices';
import { COLUMN_ROLE_LABELS, type ColumnRole } from '../../services/import/columns/columnRoles';
import type { Table } from '../../services/import/columns/table';
import { getColumnLetter } from '../../services/text/columnLetter';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PickerSheet } from '../ui/PickerSheet';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const SAMPLE_VALUE_COUNT = 3;
const UNUSED_LABEL = 'Not imported';

interface ColumnListProps {
  table: Table;
  roles: readonly ColumnRole[];
  onChangeRole: (columnIndex: number, role: ColumnRole | null) => void;
}

function getColumnName({ headerName, columnIndex }: ColumnSample): string {
  return headerName || `Column ${getColumnLetter(columnIndex)}`;
}

export function ColumnList({ table, roles, onChangeRole }: ColumnListProps) {
  const [editedColumn, setEditedColumn] = useState<ColumnSample | null>(null);
  const getRole = ({ columnIndex }: ColumnSample) => table.columnRoles[columnIndex] ?? null;

  function renderColumn(column: ColumnSample) {
    const role = getRole(column);
    const roleLabel = role ? COLUMN_ROLE_LABELS[role] : UNUSED_LABEL;
    const sampleText = column.values.join(' · ') || 'Empty';
    return (
      <Touchable
        key={column.columnIndex}
        label={`${getColumnName(column)}: ${roleLabel}`}
        accessibilityHint={sampleText}
        onPress={() => setEditedColumn(column)}
        style={styles.row}
      >
        <View style={styles.column}>
          <AppText variant={role ? 'bodyStrong' : 'body'} numberOfLines={2}>
            {getColumnName(column)}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
            {sampleText}
          </AppText>
        </View>
        <AppText
          variant={role ? 'secondaryStrong' : 'secondary'}
          color={role ? 'primary' : 'onSurfaceVariant'}
          style={styles.role}
        >
          {roleLabel}
        </AppText>
        <Icon name="chevron-down" size={20} color={role ? 'primary' : 'onSurfaceVariant'} />
      </Touchable>
    );
  }

  return (
    <>
      <ListCard>{listColumnSamples(table, SAMPLE_VALUE_COUNT).map(renderColumn)}</ListCard>
      {editedColumn && (
        <PickerSheet
          title={`Import “${getColumnName(editedColumn)}” as`}
          options={[
            ...roles.map((role) => ({ value: role, title: COLUMN_ROLE_LABELS[role] })),
            { value: null, title: UNUSED_LABEL },
          ]}
          value={getRole(editedColumn)}
          onChange={(role) => onChangeRole(editedColumn.columnIndex, role)}
          onDismiss={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  column: { flex: 1, marginRight: SPACING.sm },
  role: { maxWidth: '40%', textAlign: 'right' },
});
