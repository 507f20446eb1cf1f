import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectIdfs, selectIdfSections } from '../../contexts/store/selectors';
import { findById } from '../../services/records/records';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { AppButton } from '../ui/AppButton';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { IdfCard } from './IdfCard';
import { IdfMenu } from './IdfMenu';
import { NewIdfSheet } from './NewIdfSheet';
import { ReorderIdfsSheet } from './ReorderIdfsSheet';

export function IdfsScreen() {
  const project = useProject();
  const idfs = useAppSelector((state) => selectIdfs(state, project.id));
  const sections = useAppSelector((state) => selectIdfSections(state, project.id));
  const [overlay, setOverlay] = useState<'add' | 'reorder' | null>(null);
  const closeOverlay = () => setOverlay(null);
  return (
    <Screen
      header={
        <ScreenHeader title="IDFs" subtitle={project.name}>
          {idfs.length > 1 && (
            <IconButton
              icon="swap-vertical"
              label="Reorder IDFs"
              disabled={project.archived}
              onPress={() => setOverlay('reorder')}
            />
          )}
        </ScreenHeader>
      }
      footerVariant="plain"
      footer={
        <AppButton
          icon="plus"
          label="Add IDF"
          disabled={project.archived}
          onPress={() => setOverlay('add')}
        />
      }
    >
      <ArchivedBanner />
      {sections.length === 0 && (
        <EmptyState
          icon="server-outline"
          title="No IDFs yet"
          message="Add the closets that your cables run to, and see progress for each one."
        />
      )}
      {sections.map((section) => {
        const idf = findById(idfs, section.id);
        return <IdfCard key={section.id} section={section} menu={idf && <IdfMenu idf={idf} />} />;
      })}
      {overlay === 'add' && <NewIdfSheet onDismiss={closeOverlay} />}
      {overlay === 'reorder' && <ReorderIdfsSheet onDismiss={closeOverlay} />}
    </Screen>
  );
}
