import { importWithDefaults } from '../../../dev/scripts/importWithDefaults';
import { buildXlsx } from '../../support/importFiles';
import { importFile, importLines } from '../../support/readPullSheets';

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
    const { cableIds } = await importLines(`Room,${headerName}`, 'Lobby,A-01');

    expect(cableIds).toEqual(['A-01']);
  });

  it.each([
    ['DEST', 'location'],
    ['Room #', 'location'],
    ['Room / Area', 'location'],
    ['Rm. No', 'location'],
    ['IDF/MDF', 'idf'],
    ['Closet/IDF', 'idf'],
    ['Comm Room', 'idf'],
    ['TR #', 'idf'],
    ['IDF Location', 'idf'],
    ['Outlet Type', 'dropType'],
    ['Remarks', 'notes'],
    ['Notes/Comments', 'notes'],
  ])('reads %s as the %s', async (headerName, field) => {
    const { drops } = await importLines(`Cable ID,${headerName}`, 'A-01,Value');

    expect(drops).toMatchObject([{ [field]: 'Value' }]);
  });

  it('reads Trim out as Terminated', async () => {
    const { drops } = await importLines('Cable ID,Trim Out', 'A-01,X');

    expect(drops).toMatchObject([{ terminated: true }]);
  });

  it.each(['Data Jack #,Voice Jack #', 'Data 1,Voice 1', 'Data Cable ID,Phone Cable ID'])(
    'reads both of %s as the cables of one drop',
    async (headerNames) => {
      const { cableIds } = await importLines(`${headerNames},Room`, 'D1,V1,101', ',V2,102');

      expect(cableIds).toEqual(['D1+V1', 'V2']);
    },
  );

  it('prefers a column of labels to a row counter', async () => {
    const { cableIds } = await importLines('Drop #,Label', '1,A-01', '2,A-02');

    expect(cableIds).toEqual(['A-01', 'A-02']);
  });

  it('asks when the only candidate for the cable ID counts the rows', async () => {
    await expect(importLines('No.,Room,Marking', '1,Lobby,A-01')).rejects.toThrow(
      'Choose the column',
    );
  });

  it('does not take the medium for the cable ID', async () => {
    const { cableIds } = await importLines('Cable,ID', 'Cat6A,A-01');

    expect(cableIds).toEqual(['A-01']);
  });

  it('joins a room number and a room name', async () => {
    const { drops } = await importLines('Jack,Room #,Room name', 'A-01,214,Science lab');

    expect(drops).toMatchObject([{ location: '214 Science lab' }]);
  });

  it('reports a second column of the same name that has other values', async () => {
    const { drops, warningText } = await importLines('Jack,Room,Panel,Room', 'A-01,214,P1,110');

    expect(drops).toMatchObject([{ location: '214' }]);
    expect(warningText).toContain('Column B was read, and column D was not');
  });

  it('orders numbered cable columns by their number', async () => {
    const { cableIds } = await importLines('Cable 2,Cable 1,Room', 'A-02,A-01,214');

    expect(cableIds).toEqual(['A-01+A-02']);
  });

  it('reads a header that spans two rows', async () => {
    const { drops } = await importLines(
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

    expect(await importFile(bytes)).toMatchObject({
      drops: [{ cableIds: ['A-01'], location: 'Lobby', idf: null }],
      warningRowNumbers: [],
    });
  });

  it('reads a row that is crossed out, and reports it', async () => {
    const rows = [
      ['Cable ID', 'Room'],
      ['A-01', 'Lobby'],
      ['A-02', 'Lab'],
    ];
    const bytes = await buildXlsx({ Cables: rows }, (worksheet) => {
      worksheet.getCell('B2').font = { strike: true };
      worksheet.getRow(3).font = { strike: true };
    });

    expect(await importFile(bytes)).toMatchObject({
      cableIds: ['A-01', 'A-02'],
      warningRowNumbers: [3],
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

    expect((await importFile(bytes)).drops).toMatchObject([
      { cableIds: ['214A', '214B'], idf: 'IDF-1', location: '214' },
      { cableIds: ['215A'], idf: 'IDF-1', location: '215' },
    ]);
  });

  it('skips and reports repeated headers, headings and totals', async () => {
    const { cableIds, warningRowNumbers } = await importLines(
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
    const { cableIds } = await importLines('Room,Jack', '101,1001', 'Total cables,1');

    expect(cableIds).toEqual(['1001']);
  });

  it('follows a second header with another column order', async () => {
    const { drops } = await importLines('Cable ID,Room', 'A-01,101', 'Room,Cable ID', '102,A-02');

    expect(drops[1]).toMatchObject({ cableIds: ['A-02'], location: '102' });
  });

  it('takes the IDF from a heading above its rows', async () => {
    const { drops } = await importLines('Jack,Room', 'IDF-1,', '001,101', 'IDF-2,', '001,201');

    expect(drops.map(({ idf }) => idf)).toEqual(['IDF-1', 'IDF-2']);
  });

  it('takes a lone closet name for a cable ID when the other IDs have its form', async () => {
    const { cableIds } = await importLines('Jack,Room', 'MDF-01,101', 'MDF-02,');

    expect(cableIds).toEqual(['MDF-01', 'MDF-02']);
  });

  it('reads an ID once when the columns of both ends show it', async () => {
    expect(await importLines('Label,Room,Label', 'A-01,101,A-01')).toMatchObject({
      cableIds: ['A-01'],
      warningRowNumbers: [],
    });
  });

  it('reads two tables side by side', async () => {
    const { drops } = await importLines(
      'Jack,Room,,Jack,Room',
      'A-01,101,,B-01,201',
      'A-02,102,,,',
    );

    expect(drops.map(({ cableIds, location }) => [...cableIds, location])).toEqual([
      ['A-01', '101'],
      ['A-02', '102'],
      ['B-01', '201'],
    ]);
  });

  it('keeps the first row of a list whose IDs read like column names', async () => {
    const { cableIds } = await importLines(
      'Cable ID,IDF,Type',
      'Drop 1,MDF,Device',
      'Drop 2,MDF,Device',
    );

    expect(cableIds).toEqual(['Drop 1', 'Drop 2']);
  });

  it('repeats the value above for a ditto mark', async () => {
    const { drops } = await importLines('Jack,IDF', 'A-01,MDF', 'A-02,""""');

    expect(drops[1]).toMatchObject({ idf: 'MDF' });
  });

  it('does not use sheet names that are not closets as IDFs', async () => {
    const bytes = await buildXlsx({
      '3-Data': [['Jack'], ['A-01']],
      '4-Audio': [['Jack'], ['S-01']],
    });

    expect((await importFile(bytes)).drops).toMatchObject([{ idf: null }, { idf: null }]);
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
    expect(await importLines(text)).toMatchObject({
      drops: [{ cableIds: ['A-01'], location: 'Lobby, east' }],
      warningRowNumbers: [],
    });
  });

  it('keeps the commas of a single column', async () => {
    expect((await importLines('Cable IDs', 'D1, D2', 'D3, D4')).cableIds).toEqual([
      'D1+D2',
      'D3+D4',
    ]);
  });

  it('reports a row with more cells than the header', async () => {
    expect((await importLines('Jack,Notes', 'A-01,Floor box, east')).warningText).toContain(
      '“east” was not read',
    );
  });
});
