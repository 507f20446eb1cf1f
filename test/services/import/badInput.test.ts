import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { importWithDefaults } from '../../../dev/scripts/importWithDefaults';
import { buildXlsx, encodeLines, readImportFixture } from '../../support/importFiles';

const OFFICE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const ENCRYPTED_WORKBOOK = Buffer.concat([
  OFFICE_SIGNATURE,
  Buffer.alloc(504),
  Buffer.from('EncryptedPackage', 'utf16le'),
]);

async function buildPatchedXlsx(partName: string, searchText: string, replacement: string) {
  const parts = unzipSync(await buildXlsx({ Sheet1: [['Jack'], ['A-01']] }));
  const xml = strFromU8(parts[partName]!);
  expect(xml).toContain(searchText);
  return zipSync({ ...parts, [partName]: strToU8(xml.replace(searchText, replacement)) });
}

describe('a file that cannot be imported', () => {
  it.each([
    ['no bytes', Buffer.alloc(0), 'This file is empty'],
    ['only separators', Buffer.from('\ufeff,,\r\n'), 'This file is empty'],
    ['only a header', Buffer.from('Cable ID,Room\n'), 'no rows below the header'],
    ['a PDF', Buffer.from('%PDF-1.7'), 'This file is a PDF'],
    ['an .xls', OFFICE_SIGNATURE, 'such as .xls'],
    ['a password-protected workbook', ENCRYPTED_WORKBOOK, 'protected by a password'],
    ['Windows-1252 text', Buffer.from('Jack,Room\nA1,Café', 'latin1'), 'CSV UTF-8 or XLSX'],
    ['UTF-16 text', Buffer.from('\ufeffJack\nA1', 'utf16le'), 'CSV UTF-8 or XLSX'],
    ['UTF-16 text without a BOM', Buffer.from('Jack\nA1', 'utf16le'), 'CSV UTF-8 or XLSX'],
    ['a web page named .xls', Buffer.from('<html><table>'), 'web page'],
    [
      'an unclosed quotation mark',
      Buffer.from('Jack,Notes\nA1,ok\nA2,"2 in\nA3,ok'),
      'Row 3 has a quotation mark',
    ],
    [
      'another kind of archive',
      zipSync({ 'content.xml': strToU8('<a/>') }),
      'not an XLSX workbook',
    ],
    ['half a workbook', readImportFixture('title-block.xlsx').slice(0, 4000), 'may be damaged'],
    ['a million rows', Buffer.alloc(3_000_000, 'A1\n'), 'at most 20,000 drops'],
    ['over 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'A'), 'over 10 MB'],
    [
      'over 8 MB unpacked',
      zipSync({ 'xl/workbook.xml': new Uint8Array(8 * 1024 * 1024 + 1) }),
      'unpacks to over 8 MB',
    ],
  ])('names the cause for %s', async (_name, bytes, expectedMessage) => {
    await expect(importWithDefaults(bytes)).rejects.toThrow(expectedMessage);
  });

  it('refuses merged whole columns', async () => {
    const merge = '</sheetData><mergeCells><mergeCell ref="C1:Z1048576"/></mergeCells>';
    const bytes = await buildPatchedXlsx('xl/worksheets/sheet1.xml', '</sheetData>', merge);

    await expect(importWithDefaults(bytes)).rejects.toThrow('too many merged cells');
  });
});

describe('the drop limit', () => {
  const buildSheet = (dropCount: number) =>
    encodeLines('Jack', Array.from({ length: dropCount }, (_, index) => `C-${index}`).join('\n'));

  it('accepts 20,000 drops', async () => {
    expect((await importWithDefaults(buildSheet(20_000))).drops).toHaveLength(20_000);
  });

  it('does not count empty rows after the table', async () => {
    const bytes = encodeLines('Jack,Room', 'A1,101', ',\n'.repeat(1_000_000));

    expect((await importWithDefaults(bytes)).drops).toHaveLength(1);
  });

  it('refuses 20,001 drops', async () => {
    await expect(importWithDefaults(buildSheet(20_001))).rejects.toThrow('more than 20,000 drops');
  });
});

describe('a range over a whole sheet', () => {
  it.each([
    [
      'a defined name',
      'xl/workbook.xml',
      '</sheets>',
      '<definedNames><definedName name="All">Sheet1!$A$1:$XFD$1048576</definedName></definedNames>',
    ],
    [
      'a validation',
      'xl/worksheets/sheet1.xml',
      '</sheetData>',
      '<dataValidations><dataValidation type="list" sqref="A1:XFD1048576"/></dataValidations>',
    ],
  ])('is not expanded in %s', async (_name, partName, closingTag, addedXml) => {
    const bytes = await buildPatchedXlsx(partName, closingTag, closingTag + addedXml);

    expect((await importWithDefaults(bytes)).drops).toHaveLength(1);
  });
});
