import { router } from 'expo-router';

import { ListCard } from '../ui/Card';
import { LinkRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { useLastBackupText } from './useLastBackupText';

export function BackupSection() {
  const lastBackupText = useLastBackupText();
  return (
    <>
      <SectionHeader title="Backup" />
      <ListCard>
        <LinkRow
          icon="shield-check-outline"
          title="Back up everything"
          description={lastBackupText}
          onPress={() => router.navigate('/backup')}
        />
        <LinkRow
          icon="backup-restore"
          title="Restore"
          description="Open a backup or a shared project"
          onPress={() => router.navigate('/restore')}
        />
        <LinkRow
          icon="history"
          title="Snapshots"
          description="Automatic copies on this phone"
          onPress={() => router.navigate('/snapshots')}
        />
      </ListCard>
    </>
  );
}
