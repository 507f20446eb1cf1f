import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { saveDropType } from '../../contexts/store/dropTypeThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectRecords } from '../../contexts/store/selectors';
import { describeUsage, getDropTypeUsage } from '../../services/drops/dropTypeUsage';
import type { DropType } from '../../services/models/entities';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { TextEntrySheet } from '../ui/TextEntrySheet';
import { SPACING } from '../ui/theme';
import { DeleteDropTypeDialog } from './DeleteDropTypeDialog';

export function DropTypeRow({ dropType }: { dropType: DropType }) {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  const usageText = useMemo(
    () => describeUsage(getDropTypeUsage(records, dropType.id)),
    [records, dropType.id],
  );
  const [overlay, setOverlay] = useState<'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ListRow title={dropType.name} description={usageText ?? 'Not in use'} />
      </View>
      <IconButton
        icon="pencil-outline"
        color="onSurfaceVariant"
        label={`Rename ${dropType.name}`}
        onPress={() => setOverlay('rename')}
      />
      <IconButton
        icon="trash-can-outline"
        color="onSurfaceVariant"
        label={`Delete ${dropType.name}`}
        onPress={() => setOverlay('delete')}
      />
      {overlay === 'rename' && (
        <TextEntrySheet
          title="Rename type"
          label="Type name"
          initialValue={dropType.name}
          submitLabel="Save"
          onSubmit={(name) => dispatch(saveDropType(name, dropType.id))}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteDropTypeDialog dropType={dropType} onDismiss={closeOverlay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  text: { flex: 1 },
});
