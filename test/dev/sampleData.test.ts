import { existsSync } from 'node:fs';
import path from 'node:path';

import { DATA_SETS } from '../../dev/sampleData/dataSets';
import { generateRecords } from '../../dev/sampleData/generateRecords';
import { getSourceFileName } from '../../dev/sampleData/sampleMedia';
import { splitIntoPages } from '../../services/backup/recordPages';
import { RecordCollector } from '../../services/backup/validation/RecordCollector';
import { findDuplicateDropIds } from '../../services/drops/duplicates';
import { countStagesInWeek, getWeekStart } from '../../services/drops/stats';
import { listMediaPaths } from '../../services/records/mediaPaths';
import { getProjectContents, type Records } from '../../services/records/records';

const NOW = new Date(2026, 2, 10, 9);
const IMAGE_DIRECTORY = path.join(__dirname, '../../dev/sampleData/images');

function listDrops(records: Records) {
  return Object.values(records.contents).flatMap(({ drops }) => drops);
}

test.each(['sample', 'extreme'] as const)('the %s data passes the checks of a restore', (name) => {
  const records = DATA_SETS[name](NOW);
  const collector = new RecordCollector();

  for (const page of splitIntoPages(records)) collector.addPage(Buffer.from(JSON.stringify(page)));

  expect(collector.buildRecords()).toEqual(records);
});

test('the same time gives the same sample records', () => {
  expect(DATA_SETS.sample(NOW)).toEqual(DATA_SETS.sample(NOW));
});

test('the sample school has 1,400 drops, of which one pair conflicts', () => {
  const { drops } = getProjectContents(DATA_SETS.sample(NOW), 'northgate');

  expect(drops).toHaveLength(1400);
  expect([...findDuplicateDropIds(drops)]).toEqual(['northgate2A020', 'northgate2A021']);
});

test.each([
  ['Monday at midnight', new Date(2026, 2, 9, 0, 0)],
  ['Sunday night', new Date(2026, 2, 15, 23, 59)],
])('each stage has gains this week, and no drop is dated in the future, on %s', (_, now) => {
  const { drops } = getProjectContents(DATA_SETS.sample(now), 'northgate');

  const gains = Object.values(countStagesInWeek(drops, getWeekStart(now)));

  expect(Math.min(...gains)).toBeGreaterThan(0);
  expect(drops.filter((drop) => drop.updatedAt > now.toISOString())).toEqual([]);
});

test('each sample media file has a source image', () => {
  const { mediaItems } = getProjectContents(DATA_SETS.sample(NOW), 'northgate');

  const fileNames = mediaItems.flatMap(listMediaPaths).map(getSourceFileName);

  expect(fileNames).toHaveLength(12);
  expect(fileNames.filter((name) => !existsSync(path.join(IMAGE_DIRECTORY, name)))).toEqual([]);
});

test('the large data has 50,000 distinct drops, 1,000 media items and 500 pins', () => {
  const records = DATA_SETS.large(NOW);
  const { drops, mediaItems } = getProjectContents(records, 'project1');

  expect(new Set(listDrops(records).map((drop) => drop.id)).size).toBe(50_000);
  expect(drops).toHaveLength(20_000);
  expect(mediaItems).toHaveLength(1000);
  expect(drops.filter((drop) => drop.pin)).toHaveLength(500);
});

test.each([3, 501, 5003])('generateRecords creates exactly %i drops, with no conflict', (count) => {
  const drops = listDrops(generateRecords([count], NOW));

  expect(drops).toHaveLength(count);
  expect(findDuplicateDropIds(drops).size).toBe(0);
});
