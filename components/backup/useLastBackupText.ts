import { useServices } from '../../contexts/ServicesContext';
import { selectBackupStatus } from '../../contexts/store/backupThunks';
import { useAppSelector } from '../../contexts/store/hooks';
import { formatDayAndTime } from '../../services/text/dates';

export function useLastBackupText(): string {
  const { clock } = useServices();
  const { lastBackupAt } = useAppSelector(selectBackupStatus);
  return lastBackupAt
    ? `Last backup created ${formatDayAndTime(lastBackupAt, clock.now())}`
    : 'No backup created yet';
}
