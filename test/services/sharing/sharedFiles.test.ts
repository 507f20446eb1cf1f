import { clearOldSharedFiles, createSharedFileUri } from '../../../services/sharing/sharedFiles';
import { createFakeServices } from '../../fakes/createFakeServices';

const HOUR_MS = 60 * 60 * 1000;

test('two shared files with one name get different URIs that end in the name', () => {
  const services = createFakeServices();
  const uris = [1, 2].map(() => createSharedFileUri(services, 'Main Office.pdf'));
  expect(new Set(uris).size).toBe(2);
  expect(uris[0]).toMatch(/\/Main%20Office\.pdf$/);
});

test('clearing removes only the shared files that are older than a day', async () => {
  const services = createFakeServices();
  const { clock, fileSystem } = services;
  fileSystem.addFile(createSharedFileUri(services, 'old.pdf'), 'old');
  clock.advanceTime(2 * HOUR_MS);
  const recentUri = createSharedFileUri(services, 'recent.pdf');
  fileSystem.addFile(recentUri, 'recent');
  clock.advanceTime(23 * HOUR_MS);

  await clearOldSharedFiles(services);

  expect(fileSystem.listFileUris(fileSystem.cacheDirectoryUri)).toEqual([recentUri]);
});

test('clearing removes a file that was shared while the clock was far ahead', async () => {
  const services = createFakeServices();
  services.fileSystem.addFile(createSharedFileUri(services, 'backup.zip'), 'backup');
  services.clock.advanceTime(-1000 * HOUR_MS);

  await clearOldSharedFiles(services);

  expect(services.fileSystem.listFileUris(services.fileSystem.cacheDirectoryUri)).toEqual([]);
});

test.each(['listDirectory', 'removeDirectory'] as const)(
  'clearing resolves when %s rejects',
  async (operation) => {
    const services = createFakeServices();
    services.fileSystem.addFile(createSharedFileUri(services, 'old.pdf'), 'old');
    services.clock.advanceTime(48 * HOUR_MS);
    services.fileSystem.failOperation(operation);
    await expect(clearOldSharedFiles(services)).resolves.toBeUndefined();
  },
);
