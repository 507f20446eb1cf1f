import type { Records } from '../../services/records/records';
import type { IdfWorkload } from './generateIdfDrops';
import { buildSampleGroup, combineProjects, generateProject } from './generateProject';
import { createRandom } from './random';

const MIN_IDF_COUNT = 4;
const MAX_DROPS_PER_IDF = 500;
const GROUPED_PROJECT_COUNT = 5;
const SITE_NAMES = ['Lakeside', 'Fairview', 'Granite Hill', 'Riverbend', 'Summit'];
const FACILITY_NAMES = ['Medical Center', 'College', 'Tower', 'Logistics Hub', 'Courthouse'];

function generateWorkloads(projectId: string, totalDropCount: number): IdfWorkload[] {
  const random = createRandom(projectId);
  const idfCount = Math.max(MIN_IDF_COUNT, Math.ceil(totalDropCount / MAX_DROPS_PER_IDF));
  return Array.from({ length: idfCount }, (_, index) => {
    const dropCount = Math.floor((totalDropCount + index) / idfCount);
    const progress = 0.5 + random.nextFraction() / 2;
    const countDrops = (fraction: number) => Math.floor(dropCount * progress * fraction);
    return {
      level: index + 1,
      dropCount,
      stageCounts: [countDrops(1), countDrops(0.8), countDrops(0.6), countDrops(0.5)],
      attentionCount: Math.floor(dropCount / 80),
    };
  });
}

/**
 * Generates one project for each of `dropCounts`, with the IDs `project1`, `project2`, … The first
 * five are in the group `portfolio`. No drop is a duplicate.
 */
export function generateRecords(dropCounts: readonly number[], now: Date): Records {
  const projects = dropCounts.map((dropCount, index) => {
    const id = `project${index + 1}`;
    const siteName = SITE_NAMES[index % SITE_NAMES.length];
    const facilityIndex = Math.floor(index / SITE_NAMES.length) % FACILITY_NAMES.length;
    const outline = {
      id,
      name: `${siteName} ${FACILITY_NAMES[facilityIndex]}`,
      client: `${siteName} Facilities`,
      groupId: index < GROUPED_PROJECT_COUNT ? 'portfolio' : undefined,
      ageInDays: 90,
      workloads: generateWorkloads(id, dropCount),
    };
    return generateProject(outline, now);
  });
  return combineProjects(projects, [buildSampleGroup('portfolio', 'Regional Health Network', now)]);
}
