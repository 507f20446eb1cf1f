import {
  reduceSelection,
  summarizeFlag,
  type Selection,
  type SelectionAction,
} from '../../../services/drops/selection';
import { buildTestDrop } from '../../support/builders';

const rows = [...'abcdef'].map((id) => buildTestDrop({ id }));
const toggleRow = (dropId: string): SelectionAction => ({ type: 'toggle', dropId });
const extendToRow = (dropId: string): SelectionAction => ({ type: 'extend', dropId });

test.each<[string, SelectionAction[], string]>([
  ['the first long press selects one row', [extendToRow('c')], 'c'],
  ['a second long press selects the range', [extendToRow('b'), extendToRow('d')], 'bcd'],
  ['a range can run upward', [extendToRow('d'), extendToRow('b')], 'bcd'],
  ['a second tap deselects', [toggleRow('a'), toggleRow('b'), toggleRow('a')], 'b'],
  ['a tap starts another range', [extendToRow('a'), toggleRow('d'), extendToRow('f')], 'adef'],
  ['a deselected row starts no range', [toggleRow('a'), toggleRow('a'), extendToRow('c')], 'c'],
  ['selectAll takes every row', [{ type: 'selectAll' }], 'abcdef'],
  ['selectNone empties the selection', [toggleRow('a'), { type: 'selectNone' }], ''],
])('%s', (_title, actions, expectedIds) => {
  const selection = actions.reduce<Selection | null>(
    (current, action) => reduceSelection(current, action, rows),
    null,
  );
  expect([...selection!.dropIds].sort().join('')).toBe(expectedIds);
});

test('a range has one row when a filter hides its start', () => {
  const selection = reduceSelection(null, toggleRow('a'), rows);
  const nextSelection = reduceSelection(selection, extendToRow('e'), rows.slice(2));
  expect([...nextSelection!.dropIds]).toEqual(['a', 'e']);
});

test.each([
  [[true, true], true],
  [[true, false], 'mixed'],
  [[false, false], false],
  [[], false],
])('the flags %j summarize as %s', (flags, expectedSummary) => {
  const drops = flags.map((tested) => buildTestDrop({ tested }));
  expect(summarizeFlag(drops, 'tested')).toBe(expectedSummary);
});
