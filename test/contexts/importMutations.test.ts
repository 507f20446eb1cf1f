import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { commitImport, type ImportPlanner } from '../../contexts/store/importThunks';
import { planWithDefaults } from '../../dev/scripts/importWithDefaults';
import { assertValidReferences } from '../../services/backup/validation/references';
import { planWorkbookUpdate } from '../../services/import/appWorkbook/planWorkbookUpdate';
import { readDropSheets } from '../../services/import/appWorkbook/readDropSheets';
import { readSheets } from '../../services/import/reading/readSheets';
import type { Sheet } from '../../services/import/sheet';
import { planTestResults } from '../../services/import/testResults/planTestResults';
import {
  detectResultTables,
  readTestResults,
} from '../../services/import/testResults/readTestResults';
import { UserError } from '../../services/models/errors';
import {
  dropTypeInputSchema,
  dropValuesSchema,
  idfInputSchema,
} from '../../services/models/schemas';
import { getProjectContents, type Records } from '../../services/records/records';
import { getProjectReport } from '../../services/reports/reportData';
import { buildProjectWorkbook } from '../../services/reports/workbook/projectWorkbook';
import expectedResults from '../fixtures/import/expected.json';
import { buildTestRecords, TEST_PROJECT_ID } from '../support/builders';
import { createTestStore } from '../support/createTestStore';
import { readImportFixture } from '../support/importFiles';
import { IMPORT_CONTEXT, importPullSheet } from '../support/planImports';

const TIMEOUT_MS = 180_000;
const INSERTED_TEXTS = [
  '',
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r',
  '\0',
  ' – ',
  ' / ',
  '9999999',
  '<',
  '&',
  'é',
  '\ufeff',
  'Cable ID',
  'x'.repeat(2100),
];

const mutationArbitrary = fc.record({
  position: fc.nat(),
  removedLength: fc.oneof(
    { arbitrary: fc.nat(8), weight: 6 },
    { arbitrary: fc.nat(4000), weight: 1 },
  ),
  insertedBytes: fc.oneof(
    fc.constantFrom(...INSERTED_TEXTS).map((text) => Buffer.from(text)),
    fc.uint8Array({ maxLength: 2 }),
  ),
});
type Mutation = typeof mutationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function mutateBytes(bytes: Uint8Array, { position, removedLength, insertedBytes }: Mutation) {
  const index = position % (bytes.length + 1);
  return new Uint8Array(
    Buffer.concat([bytes.subarray(0, index), insertedBytes, bytes.subarray(index + removedLength)]),
  );
}

/** A mutated archive rarely unpacks, so most mutations of a workbook go into one of its XML parts. */
function mutateFile(bytes: Uint8Array, mutations: Mutation[], partSelector: number): Uint8Array {
  if (bytes[0] !== 0x50 || partSelector % 5 === 0) return mutations.reduce(mutateBytes, bytes);
  const parts = unzipSync(bytes);
  const names = Object.keys(parts).filter((name) => /sheet\d|Strings|workbook|styles/.test(name));
  const name = names[partSelector % names.length]!;
  return zipSync({ ...parts, [name]: mutations.reduce(mutateBytes, parts[name]!) }, { level: 0 });
}

function assertValidRecords(records: Records): void {
  const { drops, idfs } = getProjectContents(records, TEST_PROJECT_ID);
  for (const drop of drops) dropValuesSchema.validateSync(drop, { strict: true });
  for (const idf of idfs) idfInputSchema.validateSync(idf, { strict: true });
  for (const dropType of records.dropTypes)
    dropTypeInputSchema.validateSync(dropType, { strict: true });
  assertValidReferences(records);
}

const { records } = importPullSheet(buildTestRecords(), [
  new TextDecoder().decode(readImportFixture('semicolon-with-stages.csv')),
]);

const planPullSheetImport =
  (sheets: Sheet[]): ImportPlanner =>
  (currentRecords, context) =>
    planWithDefaults(currentRecords, TEST_PROJECT_ID, sheets, context);
const planResultsImport =
  (sheets: Sheet[]): ImportPlanner =>
  (currentRecords, context) =>
    planTestResults(
      currentRecords,
      TEST_PROJECT_ID,
      readTestResults(detectResultTables(sheets)),
      'project',
      context,
    );
const planUpdateImport =
  (sheets: Sheet[]): ImportPlanner =>
  (currentRecords, context) =>
    planWorkbookUpdate(currentRecords, TEST_PROJECT_ID, readDropSheets(sheets), context);

/** Resolves to how many of the mutated files were imported, and how many were refused. */
async function importMutations(
  bytes: Uint8Array,
  createPlanner: (sheets: Sheet[]) => ImportPlanner,
) {
  const counts = { importedCount: 0, refusedCount: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
      fc.nat(),
      async (mutations, partSelector) => {
        const { store, readStoredRecords } = await createTestStore({ records });
        const previousRecords = store.getState().records;
        try {
          const sheets = await readSheets(mutateFile(bytes, mutations, partSelector));
          await store.dispatch(commitImport(TEST_PROJECT_ID, createPlanner(sheets)));
          counts.importedCount++;
        } catch (error) {
          if (!(error instanceof UserError)) throw error;
          counts.refusedCount++;
          expect(store.getState().records).toBe(previousRecords);
        }
        assertValidRecords(store.getState().records);
        expect(await readStoredRecords()).toEqual(store.getState().records);
      },
    ),
    { seed: 9, numRuns: 150 },
  );
  return counts;
}

describe('a mutated file gives valid records or a message and no change', () => {
  it.each(Object.keys(expectedResults))(
    'for the pull sheet %s',
    async (name) => {
      const { refusedCount } = await importMutations(readImportFixture(name), planPullSheetImport);

      expect(refusedCount).toBeGreaterThan(0);
    },
    TIMEOUT_MS,
  );

  it(
    'for test results',
    async () => {
      const { importedCount } = await importMutations(
        readImportFixture('test-results.csv'),
        planResultsImport,
      );

      expect(importedCount).toBeGreaterThan(0);
    },
    TIMEOUT_MS,
  );

  it.each([
    ['copied', planPullSheetImport],
    ['returned', planUpdateImport],
  ])(
    'for a %s workbook of the app',
    async (_name, createPlanner) => {
      const bytes = await buildProjectWorkbook(
        getProjectReport(records, TEST_PROJECT_ID),
        new Date(IMPORT_CONTEXT.now),
      );

      expect((await importMutations(bytes, createPlanner)).importedCount).toBeGreaterThan(0);
    },
    TIMEOUT_MS,
  );
});
