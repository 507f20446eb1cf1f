import { hasNewGlobalRecords } from '../../../services/backup/restoreChoices';
import {
  buildTestDrop,
  buildTestDropType,
  buildTestRecords,
  buildTestTemplate,
  TEST_PROJECT_ID,
} from '../../support/builders';

const dropTypes = [buildTestDropType({ id: 'camera', name: 'Camera' })];

test.each([
  ['a new template', true, { templates: [buildTestTemplate()] }],
  ['a new type that no drop has', true, { dropTypes }],
  [
    'a new type of its drops',
    false,
    { dropTypes, drops: [buildTestDrop({ dropTypeId: 'camera' })] },
  ],
])('beside a merged project, %s needs a restore: %s', (_description, isExpected, collections) => {
  const archive = { source: 'file', records: buildTestRecords(collections), mediaFiles: new Map() };

  expect(hasNewGlobalRecords(buildTestRecords(), archive, [TEST_PROJECT_ID])).toBe(isExpected);
});
