import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import type { MediaItem } from '../../../services/models/entities';
import {
  createExportFile,
  DEFAULT_PDF_OPTIONS,
  type ExportRequest,
} from '../../../services/reports/exportFiles';
import { MAX_REPORT_PHOTO_COUNT } from '../../../services/reports/pdf/reportPhotos';
import { createFakeServices } from '../../fakes/createFakeServices';
import { buildFakeImage } from '../../fakes/FakeImageProcessor';
import {
  buildTestDrop,
  buildTestGroup,
  buildTestMediaItem,
  buildTestRecords,
  TEST_PROJECT_ID as projectId,
} from '../../support/builders';
import { readReportPages } from '../../support/reportPages';

const PDF_REQUEST = { format: 'pdf', projectId, ...DEFAULT_PDF_OPTIONS } as const;
const group = buildTestGroup();
const drop = buildTestDrop({ cableIds: ['A1', 'A2'], location: 'Lobby' });
const records = buildTestRecords({ groups: [group], drops: [drop] });

test.each<[ExportRequest, string, RegExp]>([
  [PDF_REQUEST, 'Main Office progress report 2026-03-10.pdf', /pdf/],
  [{ format: 'workbook', projectId }, 'Main Office drops 2026-03-10.xlsx', /spreadsheetml/],
  [{ format: 'labels', projectId }, 'Main Office labels 2026-03-10.csv', /csv/],
  [
    { format: 'groupWorkbook', groupId: group.id, includeArchived: true },
    'School District portfolio 2026-03-10.xlsx',
    /spreadsheetml/,
  ],
])('export %# leaves one file, named for its subject and date', async (request, name, mimeType) => {
  const services = createFakeServices();
  const file = await createExportFile(services, records, request);
  expect(file).toMatchObject({ name, mimeType: expect.stringMatching(mimeType) });
  expect([...services.fileSystem.files.keys()]).toHaveLength(1);
  expect(await services.fileSystem.getFileSize(file.uri)).toBeGreaterThan(0);
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  [null, 612, 792],
  ['GB', 595, 842],
])('the region %s prints on %i by %i points', async (regionCode, pageWidth, pageHeight) => {
  const services = createFakeServices({ locale: { getRegionCode: () => regionCode } });
  await createExportFile(services, records, PDF_REQUEST);
  expect(services.printer.jobs).toMatchObject([{ pageWidth, pageHeight }]);
});

test('a failed write rejects with the storage message', async () => {
  const services = createFakeServices();
  services.fileSystem.failOperation('writeFile');
  await expect(
    createExportFile(services, records, { format: 'labels', projectId }),
  ).rejects.toThrow(SAVE_FAILED_MESSAGE);
});

describe('photos', () => {
  const photo = buildTestMediaItem({ dropIds: [drop.id], caption: 'Faceplate' });

  async function exportPhotos(
    mediaItems: MediaItem[],
    content: Uint8Array | null = buildFakeImage(),
    includePhotos = true,
  ) {
    const services = createFakeServices();
    const { fileSystem, printer } = services;
    for (const { displayPath } of mediaItems) {
      if (content) fileSystem.addFile(fileSystem.documentDirectoryUri + displayPath, content);
    }
    const photoRecords = buildTestRecords({ drops: [drop], mediaItems });
    await createExportFile(services, photoRecords, { ...PDF_REQUEST, includePhotos });
    const html = printer.jobs[0]?.html ?? '';
    const imageCount = html.split('<img src="data:image/jpeg;base64,').length - 1;
    return { services, imageCount, text: readReportPages(html).join(' ') };
  }

  test('only a linked photo is included, captioned with its cable IDs', async () => {
    const { imageCount, text } = await exportPhotos([photo, buildTestMediaItem()]);
    expect(imageCount).toBe(1);
    expect(text).toContain('Photos 1 photo A1, A2 No IDF · Lobby · Faceplate');
  });

  test('no photo is included when the option is off', async () => {
    expect((await exportPhotos([photo], buildFakeImage(), false)).imageCount).toBe(0);
  });

  test('a photo is scaled down and its scaled copy is removed', async () => {
    const { imageProcessor, fileSystem } = (await exportPhotos([photo])).services;
    expect(imageProcessor.calls).toMatchObject([{ options: { maxDimension: 800 } }]);
    expect(fileSystem.listFileUris(fileSystem.cacheDirectoryUri)).toEqual([
      expect.stringMatching(/\.pdf$/),
    ]);
  });

  test('past the limit the oldest photos are left out, and the report says so', async () => {
    const oldPhoto = { ...photo, createdAt: '2020-01-01T00:00:00.000Z' };
    const newPhotos = Array.from({ length: MAX_REPORT_PHOTO_COUNT }, () =>
      buildTestMediaItem({ dropIds: [drop.id] }),
    );
    const { imageCount, text } = await exportPhotos([...newPhotos, oldPhoto]);
    expect(imageCount).toBe(48);
    expect(text).toContain('The newest 48 of 49 photos');
    expect(text).not.toContain('Faceplate');
  });

  test('a missing file becomes a placeholder', async () => {
    expect((await exportPhotos([photo], null)).text).toContain('Photo not available A1, A2');
  });

  test('a damaged file rejects with a message that names the option', async () => {
    await expect(exportPhotos([photo], new Uint8Array(9))).rejects.toThrow('Include photos');
  });
});
