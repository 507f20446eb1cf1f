import type { Records } from '../../services/records/records';
import { SECURITY_OUTLETS } from './catalog';
import {
  buildSampleGroup,
  combineProjects,
  generateProject,
  type ProjectOutline,
} from './generateProject';
import { buildNorthgate } from './northgate';

const OUTLINES: ProjectOutline[] = [
  {
    id: 'cedar',
    name: 'Cedar Ridge Middle School',
    client: 'Northgate School District',
    groupId: 'district',
    ageInDays: 84,
    workloads: [
      { level: 0, dropCount: 150, stageCounts: [150, 150, 150, 150] },
      { level: 1, dropCount: 220, stageCounts: [220, 214, 190, 172], attentionCount: 1 },
      { level: 2, dropCount: 212, stageCounts: [204, 150, 92, 58], attentionCount: 1 },
    ],
  },
  {
    id: 'willow',
    name: 'Willow Creek Elementary',
    client: 'Northgate School District',
    groupId: 'district',
    ageInDays: 21,
    workloads: [
      { level: 0, dropCount: 140, stageCounts: [132, 88, 50, 36], attentionCount: 1 },
      { level: 1, dropCount: 180, stageCounts: [74, 12, 0, 0] },
    ],
  },
  {
    id: 'harbor',
    name: 'Harbor Medical, Level 3',
    client: 'Harbor Health',
    ageInDays: 42,
    workloads: [{ level: 3, dropCount: 320, stageCounts: [316, 290, 251, 232], attentionCount: 3 }],
  },
  {
    id: 'alder',
    name: 'Alder Street Offices',
    client: 'Alder Property Group',
    ageInDays: 35,
    workloads: [{ level: 1, dropCount: 96, stageCounts: [96, 96, 96, 96] }],
  },
  {
    id: 'depot',
    name: 'Depot 7 Cameras',
    client: 'Metro Freight',
    ageInDays: 7,
    workloads: [
      { level: 0, dropCount: 60, stageCounts: [38, 14, 8, 5], outlets: SECURITY_OUTLETS },
    ],
  },
  {
    id: 'library',
    name: 'Eastside Library Refresh',
    client: 'Eastside Public Library',
    archived: true,
    ageInDays: 110,
    workloads: [
      { level: 0, dropCount: 48, stageCounts: [48, 48, 48, 48] },
      { level: 1, dropCount: 36, stageCounts: [36, 36, 36, 36] },
    ],
  },
];

/** A contractor's jobs: a group of three schools, three small jobs and an archived one. */
export function buildSampleRecords(now: Date): Records {
  return combineProjects(
    [buildNorthgate(now), ...OUTLINES.map((outline) => generateProject(outline, now))],
    [buildSampleGroup('district', 'Northgate School District', now)],
  );
}
