import { strFromU8, strToU8 } from 'fflate';

import { createFileSystem } from '../../../services/device/fileSystem';
import { nativeDisk } from './mockExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mockExpoFileSystem'));

const DIRECTORY_URI = 'file:///documents/media/';
const FILE_URI = `${DIRECTORY_URI}project/a.txt`;
const OTHER_URI = 'file:///cache/shared/1/b.txt';
const fileSystem = createFileSystem();
const readText = async (uri: string) => strFromU8(await fileSystem.readBytes(uri));

beforeEach(() => nativeDisk.reset());

test('writes text as UTF-8, and creates the parent directories', async () => {
  await fileSystem.writeFile(FILE_URI, 'é');
  expect(await fileSystem.readBytes(FILE_URI)).toEqual(Uint8Array.of(0xc3, 0xa9));
});

test('replaces an old file', async () => {
  await fileSystem.writeFile(FILE_URI, 'old');
  await fileSystem.writeFile(FILE_URI, 'new');
  expect(await readText(FILE_URI)).toBe('new');
});

test('rejects a short write, keeps the old file and leaves no temporary file', async () => {
  await fileSystem.writeFile(FILE_URI, 'old');
  nativeDisk.maxWriteLength = 2;
  await expect(fileSystem.writeFile(FILE_URI, 'new text')).rejects.toThrow('Wrote 2 of 8 bytes');
  expect([...nativeDisk.files]).toEqual([[FILE_URI, strToU8('old')]]);
});

test('keeps the contents of two concurrent writes apart', async () => {
  await Promise.all([fileSystem.writeFile(FILE_URI, 'a'), fileSystem.writeFile(OTHER_URI, 'b')]);
  expect([await readText(FILE_URI), await readText(OTHER_URI)]).toEqual(['a', 'b']);
});

test.each([
  ['copyFile', 4],
  ['moveFile', null],
] as const)(
  '%s creates the directory of the target, and the source then has the size %s',
  async (operation, expectedSourceSize) => {
    await fileSystem.writeFile(FILE_URI, 'text');
    await fileSystem[operation](FILE_URI, OTHER_URI);
    expect(await readText(OTHER_URI)).toBe('text');
    expect(await fileSystem.getFileSize(FILE_URI)).toBe(expectedSourceSize);
  },
);

test('lists files and directories by name', async () => {
  await fileSystem.writeFile(FILE_URI, '');
  await fileSystem.writeFile(`${DIRECTORY_URI}c.txt`, '');
  expect(await fileSystem.listDirectory(DIRECTORY_URI)).toEqual([
    { name: 'project', isDirectory: true },
    { name: 'c.txt', isDirectory: false },
  ]);
});

test('removes a directory with its contents', async () => {
  await fileSystem.writeFile(FILE_URI, '');
  await fileSystem.removeDirectory(DIRECTORY_URI);
  expect(nativeDisk.files.size).toBe(0);
});

test('treats a missing file or directory as empty, where the module throws', async () => {
  await expect(fileSystem.removeFile(FILE_URI)).resolves.toBeUndefined();
  await expect(fileSystem.removeDirectory(DIRECTORY_URI)).resolves.toBeUndefined();
  await expect(fileSystem.listDirectory(DIRECTORY_URI)).resolves.toEqual([]);
});

test('rejects, and does not throw, when a file to read is missing', async () => {
  await expect(fileSystem.readBytes(FILE_URI)).rejects.toThrow();
});

test('a writer starts an empty file and appends each chunk', async () => {
  await fileSystem.writeFile(FILE_URI, 'old content');
  const writer = await fileSystem.openWriter(FILE_URI);
  await writer.write(strToU8('ab'));
  await writer.write(strToU8('cd'));
  await writer.close();
  expect(await readText(FILE_URI)).toBe('abcd');
});

test('a reader reads at any offset, and fewer bytes at the end of the file', async () => {
  await fileSystem.writeFile(FILE_URI, 'abcdef');
  const reader = await fileSystem.openReader(FILE_URI);
  const chunks = [await reader.read(4, 10), await reader.read(1, 2)];
  expect(chunks.map((chunk) => strFromU8(chunk))).toEqual(['ef', 'bc']);
});
