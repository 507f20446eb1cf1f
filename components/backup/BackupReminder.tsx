import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { postponeBackupReminder, selectBackupStatus } from '../../contexts/store/backupThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { isReminderDue } from '../../services/backup/backupStatus';
import { formatDay } from '../../services/text/dates';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SPACING } from '../ui/theme';

/** Renders nothing until a backup is due. */
export function BackupReminder() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { lastBackupAt } = useAppSelector(selectBackupStatus);
  const isDue = useAppSelector((state) =>
    isReminderDue(selectBackupStatus(state), state.records.projects, clock.now()),
  );
  if (!isDue) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.link}>
        <ListRow
          icon="shield-alert-outline"
          title="Back up your work"
          description={
            lastBackupAt
              ? `Last backup: ${formatDay(lastBackupAt, clock.now())}`
              : 'This phone has the only copy'
          }
          onPress={() => router.navigate('/backup')}
        />
      </View>
      <IconButton
        icon="close"
        color="onSurfaceVariant"
        label="Dismiss backup reminder"
        onPress={() => void dispatch(postponeBackupReminder())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  link: { flex: 1 },
});
