import type { Drop, MediaItem } from '../../services/models/entities';
import { MAX_DROPS_PER_PROJECT } from '../../services/models/limits';
import { getProjectContents, type Records } from '../../services/records/records';
import { generateRecords } from './generateRecords';
import { buildSampleMediaItem, type SampleImageName } from './sampleMedia';

const PROJECT_ID = 'project1';
const PLAN_ID = 'largePlan';
const PHOTO_COUNT = 999;
const PIN_COLUMN_COUNT = 20;
const PIN_ROW_COUNT = 25;
const PHOTO_IMAGES: SampleImageName[] = ['patchPanel', 'faceplate', 'cableTray', 'rack'];

function pinToGrid(drop: Drop, index: number): Drop {
  if (index >= PIN_COLUMN_COUNT * PIN_ROW_COUNT) return drop;
  const x = 0.08 + (0.84 * (index % PIN_COLUMN_COUNT)) / (PIN_COLUMN_COUNT - 1);
  const y = 0.06 + (0.8 * Math.floor(index / PIN_COLUMN_COUNT)) / (PIN_ROW_COUNT - 1);
  return { ...drop, pin: { mediaId: PLAN_ID, x, y } };
}

function buildPhoto(drop: Drop, index: number): MediaItem {
  return buildSampleMediaItem(
    PHOTO_IMAGES[index % PHOTO_IMAGES.length]!,
    { id: `photo${index + 1}`, projectId: PROJECT_ID, caption: drop.location, dropIds: [drop.id] },
    drop.updatedAt,
  );
}

/** 50,000 drops in 25 projects. The first has 20,000 drops, 1,000 media items and 500 pins. */
export function buildLargeRecords(now: Date): Records {
  const records = generateRecords([MAX_DROPS_PER_PROJECT, ...Array<number>(24).fill(1250)], now);
  const contents = getProjectContents(records, PROJECT_ID);
  const plan = buildSampleMediaItem(
    'floorPlan',
    { id: PLAN_ID, projectId: PROJECT_ID, caption: 'Level 1', dropIds: [] },
    now.toISOString(),
  );
  const mediaItems = [...contents.drops.slice(0, PHOTO_COUNT).map(buildPhoto), plan];
  const drops = contents.drops.map(pinToGrid);
  return {
    ...records,
    contents: { ...records.contents, [PROJECT_ID]: { ...contents, drops, mediaItems } },
  };
}
