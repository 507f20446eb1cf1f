import { importWithDefaults } from '../../../dev/scripts/importWithDefaults';
import { buildXlsx, encodeLines } from '../../support/importFiles';

async function readFile(bytes: Uint8Array) {
  const { drops, warnings } = await importWithDefaults(bytes);
  return {
    drops,
    cableIds: drops.map((drop) => drop.cableIds.join('+')),
    warningRowNumbers: warnings.map(({ rowNumber }) => rowNumber),
    warningText: warnings.map(({ message }) => message).join('\n'),
  };
}

const readLines = (...lines: string[]) => readFile(encodeLines(...lines));

describe('header names', () => {
  it.each([
    'Jack Number',
    'Cable number',
    'Cable#',
    'CABLE REF',
    'Cable ID(s)',
    'NUMBER',
    'cable_id',
    'Socket #',
    'CableID',
    'Cable No.',
    'Drop ID',
    'Outlet',
    'Label',
    'Wire tag',
    'ID',
    'Cable ID *',
    'Data jack #',
  ])('reads %s as the cable ID', async (headerName) => {
    const { cableIds } = await readLines(`Room,${headerName}`, 'Lobby,A-01');

    expect(cableIds).toEqual(['A-01']);
  });

  it.each([
    ['DEST', 'location'],
    ['Room #', 'location'],
    ['Room / Area', 'location'],
    ['Rm. No', 'location'],
    ['IDF/MDF', 'idf'],
    ['Comm Room', 'idf'],
    ['TR #', 'idf'],
    ['IDF Location', 'idf'],
    ['Outlet Type', 'dropType'],
    ['Remarks', 'notes'],
    ['Notes/Comments', 'notes'],
  ])('reads %s as the %s', async (headerName, field) => {
    const { drops } = await readLines(`Cable ID,${headerName}`, 'A-01,Value');

    expect(drops).toMatchObject([{ [field]: 'Value' }]);
  });

  it('prefers a column of labels to a row counter', async () => {
    const { cableIds } = await readLines('Drop #,Label', '1,A-01', '2,A-02');

    expect(cableIds).toEqual(['A-01', 'A-02']);
  });

  it('asks when the only candidate for the cable ID counts the rows', async () => {
    await expect(readLines('No.,Room,Marking', '1,Lobby,A-01')).rejects.toThrow(
      'Choose the column',
    );
  });

  it('does not take the medium for the cable ID', async () => {
    const { cableIds } = await readLines('Cable,ID', 'Cat6A,A-01');

    expect(cableIds).toEqual(['A-01']);
  });

  it('joins a room number and a room name', async () => {
    const { drops } = await readLines('Jack,Room #,Room name', 'A-01,214,Science lab');

    expect(drops).toMatchObject([{ location: '214 Science lab' }]);
  });

  it('reports a second column of the same name that has other values', async () => {
    const { drops, warningText } = await readLines('Jack,Room,Panel,Room', 'A-01,214,P1,110');

    expect(drops).toMatchObject([{ location: '214' }]);
    expect(warningText).toContain('Column B was read, and column D was not');
  });

  it('orders numbered cable columns by their number', async () => {
    const { cableIds } = await readLines('Cable 2,Cable 1,Room', 'A-02,A-01,214');

    expect(cableIds).toEqual(['A-01+A-02']);
  });

  it('reads a header that spans two rows', async () => {
    const { drops } = await readLines(
      'Cable ID,Room,Status,',
      ',,Pulled,Terminated',
      'A-01,214,x,',
    );

    expect(drops).toMatchObject([{ cableIds: ['A-01'], location: '214', roughPulled: true }]);
  });
});

describe('table layouts', () => {
  it('finds a table that starts in row 14 and column J', async () => {
    const indent = Array<null>(9).fill(null);
    const titleRows = [
      ['Project', 'Harbor'],
      ['Number', '2291'],
      ['Location', 'Pier 4'],
    ];
    const bytes = await buildXlsx({
      Sheet1: [
        ...titleRows,
        ...Array(10).fill([]),
        [...indent, 'NUMBER', 'DEST'],
        [...indent, 'A-01', 'Lobby'],
      ],
    });

    expect(await readFile(bytes)).toMatchObject({
      drops: [{ cableIds: ['A-01'], location: 'Lobby', idf: null }],
      warningRowNumbers: [],
    });
  });

  it('repeats a merged cell for each of its rows', async () => {
    const rows = [
      ['IDF', 'Room', 'Jack'],
      ['IDF-1', 214, '214A'],
      [null, null, '214B'],
      [null, 215, '215A'],
    ];
    const bytes = await buildXlsx({ Sheet1: rows }, (sheet) => {
      sheet.mergeCells('A2:A4');
      sheet.mergeCells('B2:B3');
    });

    expect((await readFile(bytes)).drops).toMatchObject([
      { cableIds: ['214A', '214B'], idf: 'IDF-1', location: '214' },
      { cableIds: ['215A'], idf: 'IDF-1', location: '215' },
    ]);
  });

  it('skips and reports repeated headers, headings and totals', async () => {
    const { cableIds, warningRowNumbers } = await readLines(
      'Cable ID,Room',
      'Level 1,',
      'A-01,101',
      'Cable ID,Room',
      'A-02,102',
      'Total,2',
    );

    expect({ cableIds, warningRowNumbers }).toEqual({
      cableIds: ['A-01', 'A-02'],
      warningRowNumbers: [2, 4, 6],
    });
  });

  it('does not take the count in a totals row for a cable ID', async () => {
    const { cableIds } = await readLines('Room,Jack', '101,1001', 'Total cables,1');

    expect(cableIds).toEqual(['1001']);
  });

  it('follows a second header with another column order', async () => {
    const { drops } = await readLines('Cable ID,Room', 'A-01,101', 'Room,Cable ID', '102,A-02');

    expect(drops[1]).toMatchObject({ cableIds: ['A-02'], location: '102' });
  });

  it('takes the IDF from a heading above its rows', async () => {
    const { drops } = await readLines('Jack,Room', 'IDF-1,', '001,101', 'IDF-2,', '001,201');

    expect(drops.map(({ idf }) => idf)).toEqual(['IDF-1', 'IDF-2']);
  });

  it('takes a lone closet name for a cable ID when the other IDs have its form', async () => {
    const { cableIds } = await readLines('Jack,Room', 'MDF-01,101', 'MDF-02,');

    expect(cableIds).toEqual(['MDF-01', 'MDF-02']);
  });

  it('reads an ID once when the columns of both ends show it', async () => {
    expect(await readLines('Label,Room,Label', 'A-01,101,A-01')).toMatchObject({
      cableIds: ['A-01'],
      warningRowNumbers: [],
    });
  });

  it('reads two tables side by side', async () => {
    const { drops } = await readLines('Jack,Room,,Jack,Room', 'A-01,101,,B-01,201', 'A-02,102,,,');

    expect(drops.map(({ cableIds, location }) => [...cableIds, location])).toEqual([
      ['A-01', '101'],
      ['A-02', '102'],
      ['B-01', '201'],
    ]);
  });

  it('keeps the first row of a list whose IDs read like column names', async () => {
    const { cableIds } = await readLines(
      'Cable ID,IDF,Type',
      'Drop 1,MDF,Device',
      'Drop 2,MDF,Device',
    );

    expect(cableIds).toEqual(['Drop 1', 'Drop 2']);
  });

  it('repeats the value above for a ditto mark', async () => {
    const { drops } = await readLines('Jack,IDF', 'A-01,MDF', 'A-02,""""');

    expect(drops[1]).toMatchObject({ idf: 'MDF' });
  });

  it('does not use sheet names that are not closets as IDFs', async () => {
    const bytes = await buildXlsx({
      '3-Data': [['Jack'], ['A-01']],
      '4-Audio': [['Jack'], ['S-01']],
    });

    expect((await readFile(bytes)).drops).toMatchObject([{ idf: null }, { idf: null }]);
  });

  it('reports a visible sheet that has no cable IDs', async () => {
    const bytes = await buildXlsx({ Legend: [['Symbols']], Schedule: [['Jack'], ['A-01']] });

    expect((await importWithDefaults(bytes)).warnings).toEqual([
      { sheetName: 'Legend', rowNumber: 1, message: 'This whole sheet was left out.' },
    ]);
  });
});

describe('delimited text', () => {
  it.each([
    ['a sep= line', 'sep=;\r\nJack;Room\r\nA-01;Lobby, east'],
    ['tabs', 'Jack\tRoom\nA-01\tLobby, east'],
    ['pipes', 'Jack|Room\nA-01|Lobby, east'],
    ['carriage returns', 'Jack;Room\rA-01;Lobby, east\r'],
    [
      'a long title with commas',
      `${'Harbor, level 2, rev C\n'.repeat(13)}Jack;Room\nA-01;Lobby, east`,
    ],
    ['a space before a quoted cell', 'Jack, Room\nA-01, "Lobby, east"'],
    ['a cell escaped as text', 'Jack;Room\n="A-01";Lobby, east'],
  ])('reads %s', async (_name, text) => {
    expect(await readLines(text)).toMatchObject({
      drops: [{ cableIds: ['A-01'], location: 'Lobby, east' }],
      warningRowNumbers: [],
    });
  });

  it('keeps the commas of a single column', async () => {
    expect((await readLines('Cable IDs', 'D1, D2', 'D3, D4')).cableIds).toEqual(['D1+D2', 'D3+D4']);
  });

  it('reports a row with more cells than the header', async () => {
    expect((await readLines('Jack,Notes', 'A-01,Floor box, east')).warningText).toContain(
      '“east” was not read',
    );
  });
});

describe('workbook cells', () => {
  it.each([
    ['rich text', { richText: [{ text: 'A-' }, { text: '01', font: { bold: true } }] }],
    ['a formula', { formula: '"A-"&"01"', result: 'A-01' }],
    ['a hyperlink', { text: 'A-01', hyperlink: 'plans/level1.pdf' }],
  ])('reads the text of %s', async (_name, value) => {
    expect((await readFile(await buildXlsx({ Sheet1: [['Jack'], [value]] }))).cableIds).toEqual([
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

    expect((await readFile(bytes)).cableIds).toEqual([expectedId]);
  });

  it('reports a formula error in place of an ID', async () => {
    const bytes = await buildXlsx({
      Sheet1: [['Jack'], [{ formula: 'Z1', result: { error: '#REF!' } }]],
    });

    expect(await readFile(bytes)).toMatchObject({ cableIds: [], warningRowNumbers: [2] });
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
    ['1A-A2', ['1A-A2']],
    ['IDF1 - 001', ['IDF1 - 001']],
    ['DEC-01', ['DEC-01']],
  ])('reads %j without a warning', async (text, expectedIds) => {
    expect(await readLines('Jack,Room', `"${text}",1`)).toMatchObject({
      cableIds: expectedIds,
      warningRowNumbers: [],
    });
  });

  it.each(['D1-D4', 'D1 D2', '214A-D'])(
    'keeps %s as one ID and reports that it could be several',
    async (text) => {
      expect(await readLines('Jack,Room', `${text},1`)).toMatchObject({
        cableIds: [text],
        warningRowNumbers: [2],
      });
    },
  );

  it.each(['2-Jan', 'Jan-02', '1/2/2026', '2026-01-02', '1.00E+05', 'TBD', 'X'.repeat(31)])(
    'skips and reports %s',
    async (text) => {
      expect(await readLines('Jack,Room', `${text},1`)).toMatchObject({
        cableIds: [],
        warningRowNumbers: [2],
      });
    },
  );

  it('keeps an ID that resembles a date when the other IDs have its form', async () => {
    expect((await readLines('Jack', '1026-01-02', '2026-01-02')).cableIds).toHaveLength(2);
  });

  it('splits more than four cables into drops and reports it', async () => {
    expect(await readLines('Jack,Room', 'D1 to D6,1')).toMatchObject({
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
    expect((await readLines('Jack,Room,Pulled', '1A,101,x', secondRow)).drops).toHaveLength(2);
  });

  it('keep the notes of each row when they join', async () => {
    const { drops } = await readLines('Jack,Notes', '1A,Voice', '1B,Printer', '1C,Voice');

    expect(drops).toMatchObject([{ cableIds: ['1A', '1B', '1C'], notes: 'Voice\nPrinter' }]);
  });
});

it('reports a location that it cuts to the limit', async () => {
  const { drops, warningText } = await readLines('Jack,Room', `A-01,${'x'.repeat(61)}`);

  expect(drops[0]?.location).toHaveLength(60);
  expect(warningText).toContain('cut to 60 characters');
});
