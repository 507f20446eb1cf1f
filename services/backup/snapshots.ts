import { startOfDay } from 'date-fns/startOfDay';

import { groupBy } from '../collections';
import type { Services } from '../device/types';
import { removeFiles } from '../files/fileAccess';
import { SaveError } from '../models/errors';
import type { Records } from '../records/records';
import { assertFreeSpace } from './freeSpace';
import { buildManifest } from './manifest';
import { splitIntoPages } from './recordPages';
import {
  describeNextSnapshot,
  getSnapshotUri,
  listSnapshotFiles,
  type SnapshotFile,
  type SnapshotReason,
} from './snapshotFiles';

const SAFETY_SNAPSHOT_COUNT = 5;
const AUTOMATIC_SNAPSHOT_DAY_COUNT = 7;
const AUTOMATIC_SNAPSHOT_INTERVAL_MS = 60 * 60 * 1000;

type SnapshotServices = Pick<Services, 'fileSystem' | 'clock'>;

/** `snapshots` is ordered newest first. */
function listExpiredSnapshots(snapshots: readonly SnapshotFile[]): SnapshotFile[] {
  const automaticSnapshots = snapshots.filter(({ reason }) => reason === 'automatic');
  const snapshotsByDay = groupBy(automaticSnapshots, ({ createdAt }) => +startOfDay(createdAt));
  return [
    ...snapshots.filter(({ reason }) => reason !== 'automatic').slice(SAFETY_SNAPSHOT_COUNT),
    ...[...snapshotsByDay.values()].flatMap((daySnapshots, dayIndex) =>
      daySnapshots.slice(dayIndex < AUTOMATIC_SNAPSHOT_DAY_COUNT ? 1 : 0),
    ),
  ];
}

/** It never yields to a timer: Android suspends timers while the app is in the background. */
async function saveSnapshot(
  { fileSystem, clock }: SnapshotServices,
  records: Records,
  reason: SnapshotReason,
): Promise<void> {
  const snapshots = await listSnapshotFiles(fileSystem);
  const snapshot = describeNextSnapshot(snapshots, clock.now(), reason);
  const pages = splitIntoPages(records);
  const manifest = buildManifest(records, {
    createdAt: snapshot.createdAt,
    omittedMediaIds: [],
    pageCount: pages.length,
  });
  const content = [manifest, ...pages].map((line) => JSON.stringify(line)).join('\n');
  await assertFreeSpace(fileSystem, content.length);
  await fileSystem.writeFile(getSnapshotUri(fileSystem, snapshot.name), content);
  // A file that cannot be removed now expires again with the next snapshot.
  await removeFiles(
    fileSystem,
    listExpiredSnapshots([snapshot, ...snapshots]).map(({ name }) =>
      getSnapshotUri(fileSystem, name),
    ),
  );
}

/**
 * Keeps `records` before a change that is hard to take back. A failure rejects with a `SaveError`,
 * except before a deletion, which is how the user frees space on a full disk.
 */
export async function saveSafetySnapshot(
  services: SnapshotServices,
  records: Records,
  reason: Exclude<SnapshotReason, 'automatic'>,
): Promise<void> {
  if (records.projects.length === 0) return;
  try {
    await saveSnapshot(services, records, reason);
  } catch (error) {
    if (reason !== 'delete') throw new SaveError(error);
  }
}

/** Resolves to whether it wrote one: not for an empty store, and at most once an hour. */
export async function saveAutomaticSnapshot(
  services: SnapshotServices,
  records: Records,
): Promise<boolean> {
  if (records.projects.length === 0) return false;
  const snapshots = await listSnapshotFiles(services.fileSystem);
  const latestSnapshot = snapshots.find(({ reason }) => reason === 'automatic');
  const ageMs = latestSnapshot
    ? Math.abs(services.clock.now().getTime() - Date.parse(latestSnapshot.createdAt))
    : Infinity;
  if (ageMs < AUTOMATIC_SNAPSHOT_INTERVAL_MS) return false;
  await saveSnapshot(services, records, 'automatic');
  return true;
}
