import type { Drop, Idf } from '../../services/models/entities';
import { NO_STAGES } from '../../services/models/factories';
import {
  MAX_CABLE_ID_LENGTH,
  MAX_CAPTION_LENGTH,
  MAX_CLIENT_LENGTH,
  MAX_DROP_SIZE,
  MAX_DROP_TYPE_NAME_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_IDF_NAME_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_TEMPLATE_NAME_LENGTH,
} from '../../services/models/limits';
import type { Records } from '../../services/records/records';
import { buildSampleDrop } from './buildSampleDrop';
import { ATTENTION_NOTES } from './catalog';
import { buildSampleGroup, combineProjects, generateProject } from './generateProject';
import { buildSampleMediaItem } from './sampleMedia';
import { createTimeline, type Timeline } from './timeline';

const PROJECT_ID = 'longest';
const DROP_TYPE_ID = 'longestType';
const PLAN_ID = 'longestPlan';
const AGE_IN_DAYS = 30;
const DROP_COUNT = 12;

/** Repeats `text` up to exactly `length` characters, of which the last is not a space. */
function fillText(text: string, length: number): string {
  return ''.padEnd(length, `${text} `).replace(/ $/, '.');
}

/** The second drop repeats a cable ID of the first. The last has no IDF and no type. */
function buildLongestDrop(index: number, idfs: readonly Idf[], getTime: Timeline): Drop {
  const cableIds = Array.from({ length: MAX_DROP_SIZE }, (_, cableIndex) => {
    // A step of 3 keeps the IDs from being shown as a range.
    const cableNumber = index === 1 && cableIndex === 0 ? 1 : (index * 4 + cableIndex) * 3 + 1;
    return String(cableNumber).padStart(MAX_CABLE_ID_LENGTH, 'BLDG-WEST-L02-TR2W-PP04-000000');
  });
  const isUnassigned = index === DROP_COUNT - 1;
  const values = {
    projectId: PROJECT_ID,
    cableIds,
    idfId: isUnassigned ? null : idfs[index < DROP_COUNT / 2 ? 0 : 1]!.id,
    dropTypeId: isUnassigned ? null : DROP_TYPE_ID,
    location: fillText(
      'Pediatric imaging suite 2W-114, behind the nurses’ desk',
      MAX_LOCATION_LENGTH,
    ),
    attention: index % 3 === 0,
    completeOverride: index % 6 === 0,
    notes: fillText(ATTENTION_NOTES.join(' '), MAX_NOTES_LENGTH),
  };
  return {
    ...buildSampleDrop(values, [0.3, 0.6, 0.9, 0.95].slice(0, index % 5), getTime),
    id: `longestDrop${index + 1}`,
    pin: index < 4 ? { mediaId: PLAN_ID, x: index % 2, y: Math.floor(index / 2) } : null,
  };
}

function buildLongestProject(now: Date) {
  const getTime = createTimeline(now, AGE_IN_DAYS);
  const outline = {
    id: PROJECT_ID,
    name: fillText(
      'Westmoreland Memorial Hospital & Research <West Wing>',
      MAX_PROJECT_NAME_LENGTH,
    ),
    client: fillText('Westmoreland County "Health & Human Services" Authority', MAX_CLIENT_LENGTH),
    groupId: 'longestGroup',
    ageInDays: AGE_IN_DAYS,
    workloads: [1, 2, 3].map((level) => ({
      level,
      dropCount: 0,
      stageCounts: [0, 0, 0, 0] as const,
    })),
  };
  const { project, contents } = generateProject(outline, now);
  const idfs = contents.idfs.map((idf) => ({
    ...idf,
    name: fillText(`${idf.name} West Wing Telecommunications Room`, MAX_IDF_NAME_LENGTH),
  }));
  const drops = Array.from({ length: DROP_COUNT }, (_, index) =>
    buildLongestDrop(index, idfs, getTime),
  );
  const caption = fillText('West wing after the second inspection.', MAX_CAPTION_LENGTH);
  const values = { projectId: PROJECT_ID, caption, dropIds: drops.map((drop) => drop.id) };
  const mediaItems = [
    buildSampleMediaItem('floorPlan', { ...values, id: PLAN_ID, dropIds: [] }, getTime(0)),
    buildSampleMediaItem('rack', { ...values, id: 'longestPhoto' }, getTime(0.9)),
  ];
  return { project, contents: { ...contents, idfs, drops, mediaItems } };
}

/** Every text at its length limit, pins in the corners, an empty project and an empty group. */
export function buildExtremeRecords(now: Date): Records {
  const emptyOutline = { id: 'emptyProject', name: 'Z', client: null, ageInDays: 1, workloads: [] };
  const groupName = fillText(
    'Westmoreland County Capital Improvement Program',
    MAX_GROUP_NAME_LENGTH,
  );
  const records = combineProjects(
    [buildLongestProject(now), generateProject(emptyOutline, now)],
    [
      buildSampleGroup('longestGroup', groupName, now),
      buildSampleGroup('emptyGroup', 'Next year’s bids', now),
    ],
  );
  const dropType = {
    id: DROP_TYPE_ID,
    name: fillText('Multi-sensor panoramic outdoor camera', MAX_DROP_TYPE_NAME_LENGTH),
  };
  const template = {
    id: 'longestTemplate',
    name: fillText('Weatherproof wall mount with surge guard', MAX_TEMPLATE_NAME_LENGTH),
    size: MAX_DROP_SIZE,
    dropTypeId: DROP_TYPE_ID,
    defaultFlags: { ...NO_STAGES, roughPulled: true, terminated: true, tested: true },
  };
  return {
    ...records,
    dropTypes: [...records.dropTypes, dropType],
    templates: [...records.templates, template],
  };
}
