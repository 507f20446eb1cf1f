import { listMediaPaths } from '../../services/records/mediaPaths';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildFakeImage } from '../fakes/FakeImageProcessor';
import { buildTestDrop, buildTestMediaItem, buildTestProject, buildTestRecords } from './builders';

export const TEST_PLAN = buildTestMediaItem({
  id: 'plan',
  kind: 'floorplan',
  caption: 'Level 2',
  filePath: 'media/project1/plan-original.png',
  width: 2000,
  height: 2000,
});

export const TEST_PHOTO = buildTestMediaItem({
  id: 'photo',
  caption: 'Faceplate',
  dropIds: ['pinned'],
});

/** Launch options with a plan, a photo and their files. C-1 has a pin and the photo. */
export function buildMediaFixture({ archived = false } = {}) {
  const mediaItems = [TEST_PLAN, TEST_PHOTO];
  const drops = [
    buildTestDrop({ id: 'pinned', cableIds: ['C-1'], pin: { mediaId: 'plan', x: 0.25, y: 0.25 } }),
    buildTestDrop({ id: 'drop10', cableIds: ['C-10'], location: 'Lobby' }),
    buildTestDrop({ id: 'drop2', cableIds: ['C-2'] }),
  ];
  const services = createFakeServices();
  for (const path of mediaItems.flatMap(listMediaPaths)) {
    const image = buildFakeImage({ name: path, format: path.endsWith('.png') ? 'png' : 'jpeg' });
    services.fileSystem.addFile(services.fileSystem.documentDirectoryUri + path, image);
  }
  const projects = [buildTestProject({ archived })];
  return { services, records: buildTestRecords({ projects, drops, mediaItems }) };
}
