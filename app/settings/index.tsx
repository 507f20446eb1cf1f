import { router } from 'expo-router';

import { BackupSection } from '../../components/backup/BackupSection';
import { AboutCard } from '../../components/settings/AboutCard';
import { ThemeControl } from '../../components/settings/ThemeControl';
import { ListCard } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectTemplates } from '../../contexts/store/selectors';
import { formatCount } from '../../services/text/format';

export default function SettingsRoute() {
  const dropTypes = useAppSelector(selectDropTypes);
  const templates = useAppSelector(selectTemplates);
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SectionHeader title="For every project" />
      <ListCard>
        <LinkRow
          icon="shape-outline"
          title="Drop types"
          description={formatCount(dropTypes.length, 'type')}
          onPress={() => router.navigate('/settings/drop-types')}
        />
        <LinkRow
          icon="content-copy"
          title="Templates"
          description={formatCount(templates.length, 'template')}
          onPress={() => router.navigate('/settings/templates')}
        />
      </ListCard>
      <BackupSection />
      <SectionHeader title="Theme" />
      <ThemeControl />
      <SectionHeader title="About" />
      <AboutCard />
    </Screen>
  );
}
