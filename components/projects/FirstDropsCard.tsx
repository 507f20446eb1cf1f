import { router } from 'expo-router';

import { useProject } from '../../contexts/ProjectContext';
import { ListCard } from '../ui/Card';
import { LinkRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

/** The ways to start a project that has no drops. */
export function FirstDropsCard() {
  const { id } = useProject();
  return (
    <>
      <SectionHeader title="Add the first drops" />
      <ListCard>
        <LinkRow
          icon="file-table-outline"
          title="Import a pull sheet"
          description="Excel, CSV or pasted rows"
          onPress={() => router.navigate(`/projects/${id}/import`)}
        />
        <LinkRow
          icon="format-list-numbered"
          title="Bulk create"
          description="A numbered range of cable IDs"
          onPress={() => router.navigate(`/projects/${id}/bulk`)}
        />
        <LinkRow
          icon="plus"
          title="Single drop"
          description="One to four cables"
          onPress={() => router.navigate(`/projects/${id}/drop/new`)}
        />
      </ListCard>
    </>
  );
}
