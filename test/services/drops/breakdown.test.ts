import {
  groupDropsByIdf,
  groupDropsByType,
  type DropSection,
} from '../../../services/drops/breakdown';
import { buildTestDrop, buildTestDropType, buildTestIdf } from '../../support/builders';

const describeSections = (sections: DropSection[]) =>
  sections.map(({ name, stats }) => `${name}: ${stats.dropCount}`);

const IDFS = [
  buildTestIdf({ name: 'IDF-1', sortOrder: 1 }),
  buildTestIdf({ id: 'mdf', name: 'MDF', sortOrder: 0 }),
];

test('lists every IDF in its own order, and "No IDF" last', () => {
  const drops = [buildTestDrop(), buildTestDrop({ idfId: 'mdf' })];
  expect(describeSections(groupDropsByIdf(drops, IDFS))).toEqual([
    'MDF: 1',
    'IDF-1: 0',
    'No IDF: 1',
  ]);
});

test('omits "No IDF" when every drop has one', () => {
  expect(describeSections(groupDropsByIdf([buildTestDrop({ idfId: 'mdf' })], IDFS))).toEqual([
    'MDF: 1',
    'IDF-1: 0',
  ]);
});

test('lists only the types in use, by name, and "No type" last', () => {
  const dropTypes = ['Voice', 'Speaker', 'Data'].map((name) =>
    buildTestDropType({ id: name, name }),
  );
  const drops = [null, 'Voice', 'Data', 'Data'].map((dropTypeId) => buildTestDrop({ dropTypeId }));
  expect(describeSections(groupDropsByType(drops, dropTypes))).toEqual([
    'Data: 2',
    'Voice: 1',
    'No type: 1',
  ]);
});
