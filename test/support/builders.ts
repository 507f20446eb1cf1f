import type {
  Drop,
  DropType,
  Idf,
  MediaItem,
  Project,
  ProjectGroup,
  Template,
} from '../../services/models/entities';
import {
  buildDrop,
  buildIdf,
  buildProject,
  buildVersionedRecord,
  NO_STAGES,
} from '../../services/models/factories';
import { applyChangeSet } from '../../services/records/changeSet';
import { EMPTY_RECORDS, type CollectionTypes, type Records } from '../../services/records/records';
import { createIdGenerator } from '../fakes/createFakeServices';

/** The default ID of a built project, and the default `projectId` of every other built record. */
export const TEST_PROJECT_ID = 'project1';
/** The creation time of built records. It is earlier than the time of `FakeClock`. */
export const TEST_CREATED_AT = '2026-03-02T15:00:00.000Z';

const context = { now: TEST_CREATED_AT, generateId: createIdGenerator('record') };
const projectId = TEST_PROJECT_ID;

export function buildTestGroup(values: Partial<ProjectGroup> = {}): ProjectGroup {
  const { id, createdAt, updatedAt } = buildVersionedRecord(context);
  return { id, name: 'School District', createdAt, updatedAt, ...values };
}

export function buildTestProject(values: Partial<Project> = {}): Project {
  const project = buildProject({ name: 'Main Office', client: null, groupId: null }, context);
  return { ...project, id: projectId, ...values };
}

export function buildTestIdf(values: Partial<Idf> = {}): Idf {
  return { ...buildIdf({ projectId, name: 'IDF-1', sortOrder: 0 }, context), ...values };
}

export function buildTestDrop(values: Partial<Drop> = {}): Drop {
  const cableIds = values.cableIds ?? ['C-001'];
  return { ...buildDrop({ projectId, cableIds }, context), ...values };
}

/** Single drops with the cable IDs `C-001`, `C-002` and so on. */
export function buildTestDrops(dropCount: number, values: Partial<Drop> = {}): Drop[] {
  return Array.from({ length: dropCount }, (_, index) =>
    buildTestDrop({ cableIds: [`C-${String(index + 1).padStart(3, '0')}`], ...values }),
  );
}

export function buildTestDropType(values: Partial<DropType> = {}): DropType {
  return { id: context.generateId(), name: 'Data', ...values };
}

export function buildTestTemplate(values: Partial<Template> = {}): Template {
  const defaults = { name: 'Desk', size: 2, dropTypeId: null, defaultFlags: NO_STAGES };
  return { id: context.generateId(), ...defaults, ...values };
}

export function buildTestMediaItem(values: Partial<MediaItem> = {}): MediaItem {
  const record = { ...buildVersionedRecord(context), projectId, ...values };
  const basePath = `media/${record.projectId}/${record.id}`;
  return {
    kind: 'photo',
    filePath: `${basePath}.jpg`,
    displayPath: `${basePath}.jpg`,
    thumbnailPath: `${basePath}-thumbnail.jpg`,
    width: 2048,
    height: 1536,
    caption: '',
    dropIds: [],
    linkUpdatedAt: {},
    ...record,
  };
}

type TestCollections = { [Name in keyof CollectionTypes]?: readonly CollectionTypes[Name][] };

/** Without `projects`, the records hold one project with the ID `TEST_PROJECT_ID`. */
export function buildTestRecords(collections: TestCollections = {}): Records {
  const entries = Object.entries({ projects: [buildTestProject()], ...collections });
  return applyChangeSet(
    EMPTY_RECORDS,
    Object.fromEntries(entries.map(([name, items]) => [name, { put: items }])),
  );
}
