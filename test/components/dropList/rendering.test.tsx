import { AttentionSwipe } from '../../../components/dropList/AttentionSwipe';
import { DropHeading } from '../../../components/drops/DropHeading';
import { pressControl } from '../../support/actions';
import { buildTestDrops } from '../../support/builders';
import { listRowLabels, longPressRow, renderDropList } from '../../support/dropList';

// The outermost and the innermost component of a row record their renders.
jest.mock('../../../components/dropList/AttentionSwipe', () => {
  const actual = jest.requireActual('../../../components/dropList/AttentionSwipe');
  return { ...actual, AttentionSwipe: jest.fn(actual.AttentionSwipe) };
});
jest.mock('../../../components/drops/DropHeading', () => {
  const actual = jest.requireActual('../../../components/drops/DropHeading');
  return { ...actual, DropHeading: jest.fn(actual.DropHeading) };
});

async function listRowsRenderedBy(performGesture: () => Promise<void>) {
  const components = [jest.mocked(AttentionSwipe), jest.mocked(DropHeading)];
  for (const component of components) component.mockClear();
  await performGesture();
  const drops = components.flatMap(({ mock }) => mock.calls.map(([props]) => props.drop));
  return [...new Set(drops.map((drop) => drop.cableIds[0]))];
}

test('a stage tap renders only its own row', async () => {
  await renderDropList(buildTestDrops(6));
  const renderedRows = await listRowsRenderedBy(() => pressControl('checkbox', 'Tested, C-003'));
  expect(renderedRows).toEqual(['C-003']);
});

test('a tap in selection mode renders only its own row', async () => {
  await renderDropList(buildTestDrops(6));
  await longPressRow('C-001');
  expect(await listRowsRenderedBy(() => pressControl('checkbox', 'C-004'))).toEqual(['C-004']);
});

test('a list of 2,000 drops mounts only the rows near the screen', async () => {
  await renderDropList(buildTestDrops(2000));
  expect(listRowLabels()[0]).toBe('C-001');
  expect(listRowLabels().length).toBeLessThan(30);
});
