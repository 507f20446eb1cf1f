import type { Timestamp } from '../models/entities';
import type { Records } from '../records/records';
import type { Preference } from '../storage/preferences';

const REMINDER_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

export interface BackupStatus {
  lastBackupAt: Timestamp | null;
  /** False from the first change after the last backup. */
  isBackupCurrent: boolean;
  /** False from the first change after the last automatic snapshot. */
  isSnapshotCurrent: boolean;
  /** When the reminder was dismissed, or the first project came onto this phone. */
  reminderPostponedAt: Timestamp | null;
}

export const BACKUP_STATUS_PREFERENCE: Preference<BackupStatus> = {
  key: 'backupStatus',
  defaultValue: {
    lastBackupAt: null,
    isBackupCurrent: false,
    isSnapshotCurrent: false,
    reminderPostponedAt: null,
  },
};

/** Due when there is work outside a backup, and 7 days have passed without a backup or dismissal. */
export function isReminderDue(
  status: BackupStatus,
  projects: Records['projects'],
  now: Date,
): boolean {
  const isOld = (time: Timestamp | null) =>
    time === null || Math.abs(now.getTime() - Date.parse(time)) >= REMINDER_INTERVAL_MS;
  return (
    !status.isBackupCurrent &&
    projects.some((project) => isOld(project.createdAt)) &&
    isOld(status.lastBackupAt) &&
    isOld(status.reminderPostponedAt)
  );
}
