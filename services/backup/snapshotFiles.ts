import type { FileSystem } from '../device/types';
import type { Timestamp } from '../models/entities';

const SNAPSHOT_NAME_PATTERN = /^(\d+)-(\d+)-(automatic|delete|import|merge)\.jsonl$/;

export type SnapshotReason = 'automatic' | 'delete' | 'import' | 'merge';

/** What a snapshot's file name holds. */
export interface SnapshotFile {
  name: string;
  /** Orders the snapshots also after the device clock was set back. */
  sequenceNumber: number;
  createdAt: Timestamp;
  reason: SnapshotReason;
}

export function getSnapshotUri(fileSystem: FileSystem, name: string): string {
  return `${fileSystem.documentDirectoryUri}snapshots/${name}`;
}

export function describeNextSnapshot(
  snapshots: readonly SnapshotFile[],
  now: Date,
  reason: SnapshotReason,
): SnapshotFile {
  const sequenceNumber = (snapshots[0]?.sequenceNumber ?? 0) + 1;
  const name = `${sequenceNumber}-${now.getTime()}-${reason}.jsonl`;
  return { name, sequenceNumber, createdAt: now.toISOString(), reason };
}

/** Resolves to the snapshots on this phone, newest first. */
export async function listSnapshotFiles(fileSystem: FileSystem): Promise<SnapshotFile[]> {
  const entries = await fileSystem.listDirectory(getSnapshotUri(fileSystem, ''));
  return entries
    .flatMap(({ name }) => {
      const [, sequenceNumber, time, reason] = SNAPSHOT_NAME_PATTERN.exec(name) ?? [];
      if (!reason) return [];
      return {
        name,
        sequenceNumber: Number(sequenceNumber),
        createdAt: new Date(Number(time)).toISOString(),
        reason: reason as SnapshotReason,
      };
    })
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}
