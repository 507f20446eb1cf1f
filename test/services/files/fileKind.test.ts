import { detectFileKind } from '../../../services/files/fileKind';

describe('detectFileKind', () => {
  it.each([
    ['empty', ''],
    ['pdf', '%PDF-1.7\n'],
    ['zip', 'PK\x03\x04\x14\0'],
    ['legacyOffice', '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\0\0'],
    ['jpeg', '\xFF\xD8\xFF\xE0\0\x10JFIF'],
    ['png', '\x89PNG\r\n\x1A\n'],
    ['gif', 'GIF89a\x01\0'],
    ['webp', 'RIFF\n\0\0\0WEBPVP8 '],
    ['tiff', 'II*\0\x08\0'],
    ['heic', '\0\0\0\x18ftypheic'],
    ['video', '\0\0\0\x14ftypqt  '],
    ['cad', 'AC1032\0\0\0\0\0'],
  ])('recognizes %s by its first bytes', (expectedKind, signature) => {
    expect(detectFileKind(Buffer.from(signature, 'latin1'))).toBe(expectedKind);
  });

  it('does not take text that starts with a cable ID for a CAD drawing', () => {
    expect(detectFileKind(Buffer.from('AC1001,Lobby\n'))).toBe('unknown');
  });
});
