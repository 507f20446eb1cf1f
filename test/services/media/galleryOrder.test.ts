import { listGalleryItems } from '../../../services/media/galleryOrder';
import { buildTestMediaItem } from '../../support/builders';

const ITEMS = [
  buildTestMediaItem({ id: 'newPhoto', createdAt: '2026-03-05T00:00:00.000Z' }),
  buildTestMediaItem({ id: 'level10', kind: 'floorplan', caption: 'Level 10' }),
  buildTestMediaItem({ id: 'oldPhoto', createdAt: '2026-03-01T00:00:00.000Z' }),
  buildTestMediaItem({ id: 'level2', kind: 'blueprint', caption: 'level 2' }),
];

test('plans come first in natural order, then photos from the newest', () => {
  const ids = listGalleryItems(ITEMS, null).map(({ id }) => id);
  expect(ids).toEqual(['level2', 'level10', 'newPhoto', 'oldPhoto']);
});

test('a kind filter keeps only that kind', () => {
  expect(listGalleryItems(ITEMS, 'floorplan').map(({ id }) => id)).toEqual(['level10']);
});
