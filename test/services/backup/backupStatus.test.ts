import {
  BACKUP_STATUS_PREFERENCE,
  isReminderDue,
  type BackupStatus,
} from '../../../services/backup/backupStatus';
import { buildTestProject } from '../../support/builders';

const NOW = new Date('2026-03-10T15:00:00.000Z');
const SEVEN_DAYS_AGO = '2026-03-03T15:00:00.000Z';
const SIX_DAYS_AGO = '2026-03-04T15:00:00.000Z';
const OLD_PROJECTS = [buildTestProject({ createdAt: SEVEN_DAYS_AGO })];
const NO_BACKUP = BACKUP_STATUS_PREFERENCE.defaultValue;

test.each<[string, Partial<BackupStatus>, boolean]>([
  ['no backup was ever created', {}, true],
  ['the backup is 7 days old and work followed', { lastBackupAt: SEVEN_DAYS_AGO }, true],
  ['the backup is 6 days old', { lastBackupAt: SIX_DAYS_AGO }, false],
  ['an old backup has all work', { lastBackupAt: SEVEN_DAYS_AGO, isBackupCurrent: true }, false],
  ['it was dismissed 6 days ago', { reminderPostponedAt: SIX_DAYS_AGO }, false],
  ['it was dismissed 7 days ago', { reminderPostponedAt: SEVEN_DAYS_AGO }, true],
])('when %s (%j), isReminderDue is %s', (_, status, expectedIsDue) => {
  expect(isReminderDue({ ...NO_BACKUP, ...status }, OLD_PROJECTS, NOW)).toBe(expectedIsDue);
});

test('the reminder is not due without a project or in the first week', () => {
  const newProjects = [buildTestProject({ createdAt: SIX_DAYS_AGO })];

  expect(isReminderDue(NO_BACKUP, [], NOW)).toBe(false);
  expect(isReminderDue(NO_BACKUP, newProjects, NOW)).toBe(false);
});
