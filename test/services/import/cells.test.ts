import { buildXlsx } from '../../support/importFiles';
import { importFile, importLines } from '../../support/readPullSheets';

describe('workbook cells', () => {
  it.each([
    ['rich text', { richText: [{ text: 'A-' }, { text: '01', font: { bold: true } }] }],
    ['a formula', { formula: '"A-"&"01"', result: 'A-01' }],
    ['a hyperlink', { text: 'A-01', hyperlink: 'plans/level1.pdf' }],
  ])('reads the text of %s', async (_name, value) => {
    expect((await importFile(await buildXlsx({ Sheet1: [['Jack'], [value]] }))).cableIds).toEqual([
      'A-01',
    ]);
  });

  it.each([
    [7, '"D-"000', 'D-007'],
    [2014, '0\\-000', '2-014'],
    [1001, '#,##0', '1001'],
    [1.1, '0.00', '1.10'],
    [1.15, '0', '1.15'],
    [0.1 + 0.2, 'General', '0.3'],
  ])('shows %d in the format %s as %s', async (value, numberFormat, expectedId) => {
    const bytes = await buildXlsx({ Sheet1: [['Cable ID'], [value]] }, (sheet) => {
      sheet.getCell('A2').numFmt = numberFormat;
    });

    expect((await importFile(bytes)).cableIds).toEqual([expectedId]);
  });

  it('reports a formula error in place of an ID', async () => {
    const bytes = await buildXlsx({
      Sheet1: [['Jack'], [{ formula: 'Z1', result: { error: '#REF!' } }]],
    });

    expect(await importFile(bytes)).toMatchObject({ cableIds: [], warningRowNumbers: [2] });
  });
});

describe('cable ID cells', () => {
  it.each([
    ['D1; D2', ['D1+D2']],
    ['D1\nD2', ['D1+D2']],
    ['D1 & D2', ['D1+D2']],
    ['D1 · D2', ['D1+D2']],
    ['C-009 – C-011', ['C-009+C-010+C-011']],
    ['D1 thru D3', ['D1+D2+D3']],
    ['214A - 214C', ['214A+214B+214C']],
    ['214A, B', ['214A+214B']],
    ['Ａ－０１\u200b', ['A-01']],
    ['1A-A2', ['1A-A2']],
    ['IDF1 - 001', ['IDF1 - 001']],
    ['DEC-01', ['DEC-01']],
  ])('reads %j without a warning', async (text, expectedIds) => {
    expect(await importLines('Jack,Room', `"${text}",1`)).toMatchObject({
      cableIds: expectedIds,
      warningRowNumbers: [],
    });
  });

  it('reads the non-breaking hyphen of a word processor as a hyphen', async () => {
    expect((await importLines('Jack,Room', 'D\u20111,1')).cableIds).toEqual(['D-1']);
  });

  it.each(['D1-D4', 'D1 D2', 'D1/D2', 'D1&D2', '214A-D'])(
    'keeps %s as one ID and reports that it could be several',
    async (text) => {
      expect(await importLines('Jack,Room', `${text},1`)).toMatchObject({
        cableIds: [text],
        warningRowNumbers: [2],
      });
    },
  );

  it.each(['2-Jan', 'Jan-02', '1/2/2026', '2026-01-02', '1.00E+05', 'TBD', 'X'.repeat(31)])(
    'skips and reports %s',
    async (text) => {
      expect(await importLines('Jack,Room', `${text},1`)).toMatchObject({
        cableIds: [],
        warningRowNumbers: [2],
      });
    },
  );

  it('keeps an ID that resembles a date when the other IDs have its form', async () => {
    expect((await importLines('Jack', '1026-01-02', '2026-01-02')).cableIds).toHaveLength(2);
  });

  it('splits more than four cables into drops and reports it', async () => {
    expect(await importLines('Jack,Room', 'D1 to D6,1')).toMatchObject({
      cableIds: ['D1+D2+D3+D4', 'D5+D6'],
      warningRowNumbers: [2],
    });
  });
});

describe('lettered rows', () => {
  it.each([
    ['location', '1B,102,x'],
    ['stage', '1B,101,'],
    ['number', '2B,101,x'],
    ['letter past D', '1E,101,x'],
  ])('stay apart with another %s', async (_name, secondRow) => {
    expect((await importLines('Jack,Room,Pulled', '1A,101,x', secondRow)).drops).toHaveLength(2);
  });

  it('keep the notes of each row when they join', async () => {
    const { drops } = await importLines('Jack,Notes', '1A,Voice', '1B,Printer', '1C,Voice');

    expect(drops).toMatchObject([{ cableIds: ['1A', '1B', '1C'], notes: 'Voice\nPrinter' }]);
  });
});

it('reports a location that it cuts to the limit', async () => {
  const { drops, warningText } = await importLines('Jack,Room', `A-01,${'x'.repeat(61)}`);

  expect(drops[0]?.location).toHaveLength(60);
  expect(warningText).toContain('cut to 60 characters');
});
