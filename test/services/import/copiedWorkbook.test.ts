import fc from 'fast-check';

import { generateRecords } from '../../../dev/sampleData/generateRecords';
import { planWorkbookCopy } from '../../../services/import/appWorkbook/planWorkbookCopy';
import { isExportOfProject } from '../../../services/import/appWorkbook/planWorkbookUpdate';
import { listNamedDrops } from '../../../services/import/namedDrops';
import { DROP_FLAGS } from '../../../services/models/entities';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestDropType,
  buildTestIdf,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';
import {
  applyPlan,
  exportProject,
  IMPORT_CONTEXT,
  readAppWorkbook,
} from '../../support/planImports';

const now = new Date(IMPORT_CONTEXT.now);

async function copyInto(records: Records, bytes: Uint8Array) {
  return applyPlan(
    records,
    planWorkbookCopy(records, TEST_PROJECT_ID, await readAppWorkbook(bytes), IMPORT_CONTEXT),
  );
}

describe('a workbook of another project', () => {
  it('is not taken for an export of this project', async () => {
    const dropSheets = await readAppWorkbook(
      await exportProject(buildTestRecords({ drops: buildTestDrops(1) })),
    );

    expect(
      isExportOfProject(
        buildTestRecords({ drops: buildTestDrops(1) }),
        TEST_PROJECT_ID,
        dropSheets,
      ),
    ).toBe(false);
  });

  it('adds nothing the second time, also with conflicting drops', async () => {
    const bytes = await exportProject(
      buildTestRecords({ drops: [buildTestDrop(), buildTestDrop()] }),
    );
    const { records } = await copyInto(buildTestRecords(), bytes);

    expect((await copyInto(records, bytes)).drops).toHaveLength(2);
  });

  it('counts the new drops that conflict with the project’s', async () => {
    const bytes = await exportProject(
      buildTestRecords({ drops: [buildTestDrop({ cableIds: ['C-001', 'C-002'] })] }),
    );

    const { plan } = await copyInto(buildTestRecords({ drops: buildTestDrops(1) }), bytes);

    expect(plan.duplicateCount).toBe(1);
  });

  it('fits the size limits with 5,000 drops', async () => {
    const bytes = await exportProject(generateRecords([5000], now));

    expect((await copyInto(buildTestRecords(), bytes)).drops).toHaveLength(5000);
  }, 120_000);

  it('gives an empty project the same drops as the exported one', async () => {
    const awkwardTexts = [
      '001',
      '1-2',
      '=A1',
      'D1, D2',
      '214A',
      '214B',
      'No IDF',
      'Total',
      '_x0041_',
      'a  b',
      'a\nb',
      'a\r\nb',
      '<b>&amp;',
    ];
    const createTextArbitrary = (maxLength: number) =>
      fc
        .oneof(
          fc.constantFrom(...awkwardTexts),
          fc.string({ unit: 'binary', maxLength: maxLength / 2 }),
          fc.string({ unit: 'binary-ascii', maxLength }),
        )
        .map((text) => text.trim());
    const createNameArbitrary = (maxLength: number) =>
      createTextArbitrary(maxLength).filter(Boolean);
    const namesArbitrary = fc.uniqueArray(createNameArbitrary(40), {
      maxLength: 3,
      selector: (name) => name.toLowerCase(),
    });
    const dropArbitrary = fc.record({
      cableIds: fc.array(createNameArbitrary(30), { minLength: 1, maxLength: 4 }),
      location: createTextArbitrary(60),
      notes: createTextArbitrary(200),
      ...Object.fromEntries(DROP_FLAGS.map((field) => [field, fc.boolean()])),
    });
    const rowsArbitrary = fc.array(fc.tuple(dropArbitrary, fc.nat(3), fc.nat(3)), {
      maxLength: 12,
    });
    const describeDrops = (records: Records) =>
      listNamedDrops(records, TEST_PROJECT_ID)
        .map(({ drop, idfName, dropTypeName }) =>
          JSON.stringify([
            idfName,
            dropTypeName,
            drop.cableIds,
            drop.location,
            drop.notes,
            DROP_FLAGS.map((field) => drop[field]),
          ]),
        )
        .sort();

    await fc.assert(
      fc.asyncProperty(
        namesArbitrary,
        namesArbitrary,
        rowsArbitrary,
        async (idfNames, typeNames, rows) => {
          const idfs = idfNames.map((name, sortOrder) => buildTestIdf({ name, sortOrder }));
          const dropTypes = typeNames.map((name) => buildTestDropType({ name }));
          const drops = rows.map(([values, idfIndex, typeIndex]) =>
            buildTestDrop({
              ...values,
              idfId: idfs[idfIndex]?.id ?? null,
              dropTypeId: dropTypes[typeIndex]?.id ?? null,
            }),
          );
          const exportedRecords = buildTestRecords({ idfs, dropTypes, drops });

          const { records } = await copyInto(
            buildTestRecords(),
            await exportProject(exportedRecords),
          );

          expect(describeDrops(records)).toEqual(describeDrops(exportedRecords));
        },
      ),
      { seed: 7, numRuns: 60 },
    );
  }, 120_000);
});
