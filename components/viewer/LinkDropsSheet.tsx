import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { setMediaLink } from '../../contexts/store/mediaThunks';
import { selectDrops } from '../../contexts/store/selectors';
import { sortByCableId } from '../../services/drops/cableIds';
import type { Drop, MediaItem } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { BottomSheet } from '../ui/BottomSheet';
import { SPACING } from '../ui/theme';
import { showErrorToast } from '../ui/toast';
import { DropPicker } from './DropPicker';

/** Each tap links or unlinks a drop at once. */
export function LinkDropsSheet({ item, onDismiss }: { item: MediaItem; onDismiss: () => void }) {
  const dispatch = useAppDispatch();
  const drops = useAppSelector((state) => selectDrops(state, item.projectId));
  // The drops that were linked on opening come first, and no row moves after a tap.
  const [leadingIds] = useState(() => new Set(item.dropIds));
  const orderedDrops = useMemo(() => {
    const sortedDrops = sortByCableId(drops);
    return [
      ...sortedDrops.filter((drop) => leadingIds.has(drop.id)),
      ...sortedDrops.filter((drop) => !leadingIds.has(drop.id)),
    ];
  }, [drops, leadingIds]);
  const linkCount = item.dropIds.length;

  function toggleLink({ id: dropId }: Drop) {
    const isLinked = !item.dropIds.includes(dropId);
    dispatch(setMediaLink(item.projectId, item.id, dropId, isLinked)).catch(showErrorToast);
  }

  return (
    <BottomSheet
      title={linkCount > 0 ? formatCount(linkCount, 'linked drop') : 'Link drops'}
      layout="fill"
      onDismiss={onDismiss}
    >
      <DropPicker
        drops={orderedDrops}
        emptyState={{ title: 'No drops yet', message: 'Add drops on the Drops tab first.' }}
        checkedIds={item.dropIds}
        onSelect={toggleLink}
      />
      <View style={styles.footer}>
        <AppButton label="Done" onPress={onDismiss} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
