import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';

import { createBackup } from '../../../contexts/store/backupThunks';
import { listMediaItems } from '../../../services/backup/summary';
import { UserError } from '../../../services/models/errors';
import { listMediaPaths } from '../../../services/records/mediaPaths';
import { EMPTY_RECORDS, type Records } from '../../../services/records/records';
import {
  createBackupBytes,
  createPhone,
  editEntries,
  getLastSharedBytes,
  LINKED_RECORDS,
  openBytes,
  readMediaFiles,
  restoreBytes,
  type TestPhone,
} from '../../support/archives';
import { createTestStore } from '../../support/createTestStore';

const REPLACEMENT_VALUES = [
  ...[undefined, null, true, -1, 0, 1.5, 2, 1e30, [], [null], {}, { a: {} }],
  ...['', ' ', 'x'.repeat(2001), '__proto__', 'constructor', '../a', '2026-02-31T00:00:00.000Z'],
  ...['project1', 'drop1', 'drop2', 'plan1', 'idf1', 'idfs', 'projects', 'media/project1/a.jpg'],
];

let backup: Uint8Array;

beforeAll(async () => {
  backup = await createBackupBytes();
});

/** Resolves to whether the restore landed. A refusal must be a message that changed nothing. */
async function attemptRestore(phone: TestPhone, bytes: Uint8Array): Promise<boolean> {
  const previousRecords = await phone.readStoredRecords();
  const previousFiles = readMediaFiles(phone);
  try {
    await restoreBytes(phone, bytes);
    return true;
  } catch (error) {
    expect(error).toBeInstanceOf(UserError);
    // This message is the fallback for an exception that no check anticipated.
    expect((error as UserError).message).not.toContain('Choose it again');
    expect(await phone.readStoredRecords()).toEqual(previousRecords);
    expect(readMediaFiles(phone)).toEqual(previousFiles);
    return false;
  }
}

function listSlots(value: unknown): [Record<string, unknown>, string][] {
  if (typeof value !== 'object' || value === null) return [];
  const parent = value as Record<string, unknown>;
  return Object.keys(parent).flatMap((key) => [[parent, key], ...listSlots(parent[key])]);
}

function replaceJsonValue(bytes: Uint8Array, slotIndex: number, value: unknown): Uint8Array {
  return editEntries(bytes, (entries) => {
    const paths = Object.keys(entries).filter((path) => path.endsWith('.json'));
    const documents = paths.map((path) => JSON.parse(strFromU8(entries[path]!)));
    const slots = documents.flatMap(listSlots);
    const [parent, key] = slots[slotIndex % slots.length]!;
    parent[key] = value;
    paths.forEach((path, index) => (entries[path] = strToU8(JSON.stringify(documents[index]))));
  });
}

test('a backup with mutated bytes restores exactly or is refused with a message', async () => {
  const expectedFiles = readMediaFiles(await createPhone());
  const spliceArbitrary = fc.record({
    offset: fc.noBias(fc.nat(backup.length - 1)),
    insertedBytes: fc.uint8Array({ maxLength: 4 }),
    removedCount: fc.option(fc.constantFrom(0, 1, 100, Infinity), { freq: 2 }),
  });
  const outcomes = new Set<boolean>();

  await fc.assert(
    fc.asyncProperty(spliceArbitrary, async ({ offset, insertedBytes, removedCount }) => {
      const bytes = [...backup];
      bytes.splice(offset, removedCount ?? insertedBytes.length, ...insertedBytes);
      const phone = await createTestStore();

      const isRestored = await attemptRestore(phone, Uint8Array.from(bytes));

      outcomes.add(isRestored);
      if (!isRestored) return;
      expect(await phone.readStoredRecords()).toEqual(LINKED_RECORDS);
      expect(readMediaFiles(phone)).toEqual(expectedFiles);
    }),
    { seed: 9, numRuns: 1000 },
  );
  expect(outcomes.size).toBe(2);
});

test.each<[string, Records]>([
  ['an empty install', EMPTY_RECORDS],
  ['a phone that has the project', LINKED_RECORDS],
])('on %s, a mutated value gives consistent records or a message', async (_, phoneRecords) => {
  const outcomes = new Set<boolean>();

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.nat(100_000)),
      fc.noBias(fc.constantFrom(...REPLACEMENT_VALUES)),
      async (slotIndex, value) => {
        const phone = await createPhone(phoneRecords);

        const isRestored = await attemptRestore(phone, replaceJsonValue(backup, slotIndex, value));

        outcomes.add(isRestored);
        if (!isRestored) return;
        const records = await phone.readStoredRecords();
        const mediaPaths = listMediaItems(records).flatMap(listMediaPaths);
        expect(Object.keys(readMediaFiles(phone)).sort()).toEqual(
          mediaPaths.map((path) => `file:///documents/${path}`).sort(),
        );
        await phone.store.dispatch(createBackup());
        expect((await openBytes(phone, getLastSharedBytes(phone))).records).toEqual(records);
      },
    ),
    { seed: 9, numRuns: 500 },
  );
  expect(outcomes.size).toBe(2);
});
