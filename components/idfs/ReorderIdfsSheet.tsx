import { StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { moveIdf } from '../../contexts/store/idfThunks';
import { selectIdfs } from '../../contexts/store/selectors';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { IconButton } from '../ui/IconButton';
import { SPACING } from '../ui/theme';
import { showErrorToast } from '../ui/toast';

export function ReorderIdfsSheet({ onDismiss }: { onDismiss: () => void }) {
  const dispatch = useAppDispatch();
  const project = useProject();
  const idfs = useAppSelector((state) => selectIdfs(state, project.id));
  const moveIdfBy = (idfId: string, offset: -1 | 1) =>
    void dispatch(moveIdf(project.id, idfId, offset)).catch(showErrorToast);
  return (
    <BottomSheet title="Reorder IDFs" onDismiss={onDismiss}>
      {idfs.map(({ id, name }, index) => (
        <View key={id} style={styles.row}>
          <AppText style={styles.name}>{name}</AppText>
          <IconButton
            icon="arrow-up"
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => moveIdfBy(id, -1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${name} down`}
            disabled={index === idfs.length - 1}
            onPress={() => moveIdfBy(id, 1)}
          />
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingLeft: SPACING.lg },
  name: { flex: 1 },
});
