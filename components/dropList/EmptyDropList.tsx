import { router } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { resetDropFilters } from '../../contexts/store/dropListSettings';
import { useAppDispatch } from '../../contexts/store/hooks';
import { AppButton } from '../ui/AppButton';
import { EmptyState, NoMatches } from '../ui/EmptyState';

interface EmptyDropListProps {
  hasDrops: boolean;
  onAdd: () => void;
}

export function EmptyDropList({ hasDrops, onAdd }: EmptyDropListProps) {
  const dispatch = useAppDispatch();
  const { id: projectId, archived } = useProject();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasDrops ? (
        <NoMatches
          message="No drop fits this search and these filters."
          onClear={() => void dispatch(resetDropFilters(projectId))}
        />
      ) : (
        <EmptyState
          icon="cable-data"
          title="No drops yet"
          message="Add one, number a whole range at once, or import the pull sheet."
        >
          <AppButton icon="plus" label="Add drops" disabled={archived} onPress={onAdd} />
          <AppButton
            variant="text"
            label="Import a pull sheet"
            disabled={archived}
            onPress={() => router.navigate(`/projects/${projectId}/import`)}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
