import { router } from 'expo-router';
import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDrops } from '../../contexts/store/selectors';
import { TemplatePickerSheet } from '../pickers/TemplatePickerSheet';
import { AppButton } from '../ui/AppButton';
import { BottomSheet } from '../ui/BottomSheet';
import { EmptyState } from '../ui/EmptyState';
import { LinkRow, ListRow } from '../ui/ListRow';

export function AddDropsMenu({ onDismiss }: { onDismiss: () => void }) {
  const { id: projectId } = useProject();

  const hasDrops = useAppSelector((state) => selectDrops(state, projectId).length > 0);
  const [showsTemplates, setShowsTemplates] = useState(false);

  function openRoute(path: string) {
    onDismiss();
    router.navigate(`/projects/${projectId}/${path}`);
  }

  if (showsTemplates) {
    return (
      <TemplatePickerSheet
        onSelect={({ id }) => openRoute(`drop/new?templateId=${id}`)}
        onDismiss={onDismiss}
      >
        <EmptyState
          icon="content-copy"
          title="No templates yet"
          message="Set up a drop and save it as a template to reuse it on any project."
        >
          <AppButton label="Set up a drop" onPress={() => openRoute('drop/new')} />
        </EmptyState>
      </TemplatePickerSheet>
    );
  }
  return (
    <BottomSheet title="Add drops" onDismiss={onDismiss}>
      <ListRow
        icon="plus-box-outline"
        title="Single drop"
        description="One outlet with one to four cables"
        onPress={() => openRoute('drop/new')}
      />
      <LinkRow
        icon="content-copy"
        title="From template"
        description="A saved size, type and stages"
        onPress={() => setShowsTemplates(true)}
      />
      <ListRow
        icon="format-list-numbered"
        title="Bulk create"
        description="A numbered range of cable IDs"
        onPress={() => openRoute('bulk')}
      />
      <ListRow
        icon="file-table-outline"
        title="Import a pull sheet"
        description="Drops from an Excel or CSV file"
        onPress={() => openRoute('import')}
      />
      <ListRow
        icon="gauge"
        title="Import test results"
        description={hasDrops ? 'Mark drops tested from a tester’s file' : 'Add the drops first'}
        disabled={!hasDrops}
        onPress={() => openRoute('import-results')}
      />
    </BottomSheet>
  );
}
