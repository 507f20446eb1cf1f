import type { Drop, DropValues, MediaItem } from '../../services/models/entities';
import { buildSampleDrop, getSampleDropId } from './buildSampleDrop';
import {
  generateProject,
  getSampleIdfId,
  type GeneratedProject,
  type ProjectOutline,
} from './generateProject';
import { getPlanPosition } from './planLayout';
import { buildSampleMediaItem, type SampleImageName } from './sampleMedia';
import { createTimeline, type Timeline } from './timeline';

const PROJECT_ID = 'northgate';
const PLAN_ID = 'level2Plan';

type ListedDrop = [
  cableIds: string,
  dropTypeId: string,
  location: string,
  finishedStageCount: number,
  /** The position of the pin, as fractions of the room. */
  pinPosition?: [number, number] | null,
  otherValues?: Partial<DropValues>,
];

/** These come first in the drop list, and show each state of a row. */
const LEVEL_1_DROPS: ListedDrop[] = [
  ['1A-001 1A-002', 'data', 'Room 101', 4],
  ['1A-003 1A-004 1A-005 1A-006', 'data', 'Room 101', 2],
  ['1A-007', 'camera', 'Main entrance', 2, null, { attention: true, notes: 'Needs a lift.' }],
  ['1A-008 1A-009', 'accessPoint', 'Room 102', 1],
  ['1A-010', 'voice', 'Room 102', 0],
  ['1A-011', 'speaker', 'Room 103', 2, null, { completeOverride: true, notes: 'Not patched.' }],
  ['1A-012 1A-013', 'data', 'Room 104', 3],
  ['1A-014', 'cardReader', 'Main entrance', 4],
];

const SLEEVE_ISSUE = { attention: true, notes: 'Sleeve is full above the fire door.' };
const CEILING_ISSUE = { attention: true, notes: 'Hard lid here. Needs an access panel.' };

/** The east wing, which the floor plan shows. `2A-021` is a duplicate. */
const LEVEL_2_DROPS: ListedDrop[] = [
  ['2A-001 2A-002', 'data', 'Room 201', 4, [0.2, 0.2]],
  ['2A-003 2A-004', 'data', 'Room 201', 4, [0.8, 0.2]],
  ['2A-005 2A-006', 'data', 'Room 202', 4, [0.24, 0.2]],
  ['2A-007 2A-008', 'data', 'Room 202', 4, [0.82, 0.8]],
  ['2A-009 2A-010', 'data', 'Room 203', 4, [0.2, 0.2]],
  ['2A-011 2A-012', 'data', 'Room 204', 4, [0.28, 0.2]],
  ['2A-013 2A-014', 'data', 'Room 204', 4, [0.8, 0.2]],
  ['2A-015 2A-016 2A-017 2A-018', 'data', 'Room 205', 2, [0.78, 0.2]],
  ['2A-019', 'camera', 'Stair B', 2, [0.18, 0.18], SLEEVE_ISSUE],
  ['2A-020 2A-021', 'accessPoint', 'East corridor', 1, [0.5, 0.5]],
  ['2A-021', 'accessPoint', 'Room 206', 0],
  ['2A-022', 'camera', 'East corridor', 1, [0.5, 0.27], CEILING_ISSUE],
  ['2A-023 2A-024', 'data', 'Room 205', 3, [0.2, 0.2]],
  ['2A-025 2A-026', 'data', 'Room 206', 2, [0.24, 0.2]],
  ['2A-027', 'voice', 'Room 206', 1, [0.8, 0.8]],
  ['2A-028', 'speaker', 'East corridor', 0, [0.5, 0.72]],
  ['2A-029 2A-030', 'data', 'Room 207', 0, [0.2, 0.2]],
  ['2A-031 2A-032', 'data', 'Room 208', 0, [0.8, 0.2]],
  ['2A-033 2A-034', 'data', 'Room 207', 0],
  ['2A-035', 'voice', 'Room 208', 0],
];

const MEDIA: [id: string, image: SampleImageName, caption: string, cableIds: string[]][] = [
  ['riserBlueprint', 'riser', 'Riser diagram, sheet T-501', []],
  [PLAN_ID, 'floorPlan', 'Level 2, east wing', []],
  ['cableTrayPhoto', 'cableTray', 'Tray above the east corridor', ['2A-019']],
  ['rackPhoto', 'rack', 'IDF-2 rack, dressed', []],
  ['patchPanelPhoto', 'patchPanel', 'Panel 2A after patching', ['2A-001', '2A-003', '2A-015']],
  ['faceplatePhoto', 'faceplate', 'Room 205 faceplate', ['2A-015']],
];

/** With the listed drops, the project has 1,400. */
const OUTLINE: ProjectOutline = {
  id: PROJECT_ID,
  name: 'Northgate High School',
  client: 'Northgate School District',
  groupId: 'district',
  ageInDays: 70,
  workloads: [
    { level: 0, dropCount: 180, stageCounts: [180, 180, 180, 180] },
    {
      level: 1,
      dropCount: 252,
      stageCounts: [252, 246, 233, 211],
      attentionCount: 2,
      reservesFirstPanel: true,
    },
    {
      level: 2,
      dropCount: 268,
      stageCounts: [256, 199, 142, 111],
      attentionCount: 2,
      reservesFirstPanel: true,
    },
    { level: 3, dropCount: 240, stageCounts: [240, 170, 64, 23], attentionCount: 3 },
    { level: 4, dropCount: 232, stageCounts: [170, 90, 10, 0], attentionCount: 2 },
    { level: 5, dropCount: 200, stageCounts: [69, 0, 0, 0] },
  ],
};

const STAGE_POSITIONS = [0.4, 0.7, 0.9, 0.95];

function buildListedDrops(level: number, rows: ListedDrop[], getTime: Timeline): Drop[] {
  const idfId = getSampleIdfId(PROJECT_ID, level);
  return rows.map(([cableIds, dropTypeId, location, stageCount, pinPosition, otherValues]) => {
    const values = { projectId: PROJECT_ID, idfId, dropTypeId, location, ...otherValues };
    const drop = buildSampleDrop(
      { ...values, cableIds: cableIds.split(' ') },
      STAGE_POSITIONS.slice(0, stageCount),
      getTime,
    );
    if (!pinPosition) return drop;
    return { ...drop, pin: { mediaId: PLAN_ID, ...getPlanPosition(location, pinPosition) } };
  });
}

function buildMediaItems(getTime: Timeline): MediaItem[] {
  return MEDIA.map(([id, imageName, caption, cableIds], index) => {
    const dropIds = cableIds.map((cableId) => getSampleDropId(PROJECT_ID, cableId));
    const values = { id, projectId: PROJECT_ID, caption, dropIds };
    return buildSampleMediaItem(imageName, values, getTime(index / MEDIA.length));
  });
}

export function buildNorthgate(now: Date): GeneratedProject {
  const { project, contents } = generateProject(OUTLINE, now);
  const getTime = createTimeline(now, OUTLINE.ageInDays);
  const drops = [
    ...buildListedDrops(1, LEVEL_1_DROPS, getTime),
    ...buildListedDrops(2, LEVEL_2_DROPS, getTime),
    ...contents.drops,
  ];
  return { project, contents: { ...contents, drops, mediaItems: buildMediaItems(getTime) } };
}
