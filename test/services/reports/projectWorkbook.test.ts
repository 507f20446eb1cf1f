import { strFromU8, unzipSync } from 'fflate';

import { getProjectReport } from '../../../services/reports/reportData';
import { buildProjectWorkbook } from '../../../services/reports/workbook/projectWorkbook';
import { decodeExportedValues } from '../../../services/reports/workbookLayout';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestDropType,
  buildTestIdf,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';
import {
  getSheet,
  listFormulaCells,
  readLabeledRow,
  readRow,
  readWorkbook,
} from '../../support/workbooks';

type Collections = Parameters<typeof buildTestRecords>[0];

function exportBytes(collections: Collections): Promise<Uint8Array> {
  const report = getProjectReport(buildTestRecords(collections), TEST_PROJECT_ID);
  return buildProjectWorkbook(report, new Date('2026-03-10T15:00:00Z'));
}

async function exportSheet(collections: Collections, sheetName = 'Drops') {
  return getSheet(await readWorkbook(await exportBytes(collections)), sheetName);
}

test('a drop is one row under the headers, with its time in the local time zone', async () => {
  const idf = buildTestIdf();
  const dropType = buildTestDropType();
  const drop = buildTestDrop({
    idfId: idf.id,
    dropTypeId: dropType.id,
    cableIds: ['A1', 'A2'],
    location: 'Lobby',
    roughPulled: true,
    completeOverride: true,
    notes: 'Needs a lift',
    updatedAt: '2026-03-02T15:00:00.000Z',
  });
  const sheet = await exportSheet({ idfs: [idf], dropTypes: [dropType], drops: [drop] });

  const values = readRow(sheet, 2);
  expect(
    readRow(sheet, 1)
      .slice(0, 14)
      .map((header, index) => [header, values[index]]),
  ).toEqual([
    ['IDF', 'IDF-1'],
    ['Type', 'Data'],
    ['Location', 'Lobby'],
    ['Cable IDs', 'A1, A2'],
    ['Cables', 2],
    ['Rough pull', 'Yes'],
    ['Terminated', 'No'],
    ['Tested', 'No'],
    ['Patched', 'No'],
    ['Marked complete', 'Yes'],
    ['Attention', 'No'],
    ['Complete', 'Yes'],
    ['Notes', 'Needs a lift'],
    ['Last updated', new Date('2026-03-02T09:00:00Z')],
  ]);
});

test('only the location, the six flags and the notes are unlocked', async () => {
  const sheet = await exportSheet({ drops: [buildTestDrop()] });
  const unlockedLetters = [...'ABCDEFGHIJKLMNOPQRS'].filter(
    (letter) => sheet.getCell(`${letter}2`).protection?.locked === false,
  );
  expect(unlockedLetters.join('')).toBe('CFGHIJKM');
});

test('hidden columns hold the record ID and tell an IDF named No IDF from none', async () => {
  const idf = buildTestIdf({ name: 'No IDF' });
  const drops = [buildTestDrop({ idfId: idf.id, cableIds: ['A, B'] }), buildTestDrop()];
  const sheet = await exportSheet({ idfs: [idf], drops });

  expect([...'OPQRS'].every((letter) => sheet.getColumn(letter).hidden)).toBe(true);
  expect(sheet.getCell('O2').value).toBe(drops[0]?.id);
  expect(
    ['P2', 'P3'].map((address) => decodeExportedValues(sheet.getCell(address).text)),
  ).toMatchObject([{ idfName: 'No IDF', cableIds: ['A, B'] }, { idfName: null }]);
});

test.each(['001', '1-2', '=A1', '<b>AT&T', '_x0041_', 'a\uffffb', 'a\r\n\u0001b'])(
  'the text %j is read back unchanged',
  async (text) => {
    const sheet = await exportSheet({ drops: [buildTestDrop({ cableIds: [text], notes: text })] });
    expect([sheet.getCell('D2').value, sheet.getCell('M2').value]).toEqual([text, text]);
  },
);

test('only a row with wrapped text gets a fixed, greater height', async () => {
  const drops = [buildTestDrop(), buildTestDrop({ cableIds: ['C-002'], notes: 'One\nTwo\nThree' })];
  const sheet = await exportSheet({ drops });
  expect([sheet.getRow(2).height, sheet.getRow(3).height]).toEqual([undefined, 46]);
});

test('the drop sheet has a frozen, filtered header that prints on each page', async () => {
  expect(await exportSheet({ drops: buildTestDrops(3) })).toMatchObject({
    views: [{ state: 'frozen', ySplit: 1 }],
    autoFilter: 'A1:S4',
    pageSetup: { printTitlesRow: '1:1', fitToPage: true, fitToWidth: 1, fitToHeight: 0 },
  });
});

test('a print header of ampersands is escaped and within 255 characters', async () => {
  const projects = [buildTestProject({ name: '&'.repeat(80), client: `x${'&'.repeat(79)}` })];
  const { oddHeader = '' } = (await exportSheet({ projects })).headerFooter;
  expect(oddHeader.length).toBeLessThanOrEqual(255);
  expect(oddHeader).toMatch(/"(&&)+&R.*x(&&)+$/);
});

test('the IDF breakdown has the counts of each IDF and their total', async () => {
  const idfs = [buildTestIdf(), buildTestIdf({ name: 'Empty', sortOrder: 1 })];
  const drops = [
    buildTestDrop({ idfId: idfs[0]?.id, cableIds: ['A1', 'A2'], completeOverride: true }),
    ...buildTestDrops(2, { roughPulled: true, attention: true }),
  ];
  const sheet = await exportSheet({ idfs, drops }, 'IDF Breakdown');
  expect(
    ['IDF-1', 'Empty', 'No IDF', 'Total'].map((label) => readLabeledRow(sheet, label)),
  ).toEqual([
    [1, 2, 0, 0, 0, 0, 1, 1, 0],
    [0, 0, 0, 0, 0, 0, 0, 0, 0],
    [2, 2, 2, 0, 0, 0, 0, 0, 2],
    [3, 4, 2, 0, 0, 0, 1, 0.333, 2],
  ]);
});

test('every formula of a project without drops has the cached result 0', async () => {
  const workbook = await readWorkbook(await exportBytes({}));
  const results = workbook.worksheets.flatMap(listFormulaCells).map((cell) => cell.result);
  expect(new Set(results)).toEqual(new Set([0]));
});

test('one validation covers all flag cells', async () => {
  const files = unzipSync(await exportBytes({ drops: buildTestDrops(12) }));
  const xml = strFromU8(files['xl/worksheets/sheet1.xml']!);
  expect(xml.match(/<dataValidation [^>]*>/g)).toEqual([expect.stringContaining('sqref="F2:K13"')]);
});

test('a workbook of 5,000 drops with notes unpacks to under 6.5 MB', async () => {
  const drops = buildTestDrops(5000).map((drop, index) => ({
    ...drop,
    id: String(index).padStart(21, 'x'),
    location: `Room ${index}`,
    notes: `The ceiling is closed above room ${index}. It needs an access panel.`,
  }));
  const files = Object.values(unzipSync(await exportBytes({ drops })));
  expect(files.reduce((total, bytes) => total + bytes.length, 0)).toBeLessThan(6_500_000);
});
