import { pressButtons, pressControl } from '../../support/actions';
import { buildTestDrop, buildTestDrops, buildTestIdf } from '../../support/builders';
import { listRowLabels, longPressRow, renderDropList, scrollToRow } from '../../support/dropList';

test('one stage is saved with 1 gesture', async () => {
  const { readStoredDrops } = await renderDropList(buildTestDrops(2));

  await pressControl('checkbox', 'Terminated, C-002');

  expect((await readStoredDrops()).map((drop) => drop.terminated)).toEqual([false, true]);
});

test('a bundle of 24 drops is marked as pulled with 3 gestures, besides scrolling', async () => {
  const { readStoredDrops } = await renderDropList(buildTestDrops(30));

  await longPressRow('C-002');
  await scrollToRow(20);
  await longPressRow('C-025');
  await pressControl('checkbox', 'Rough pull, 24 drops');

  const stages = (await readStoredDrops()).map((drop) => drop.roughPulled);
  expect(stages).toEqual([false, ...Array(24).fill(true), ...Array(5).fill(false)]);
});

test('the untested drops of one IDF are listed with 3 gestures from the overview', async () => {
  const drops = [
    buildTestDrop({ cableIds: ['C-001'], idfId: 'idf2', tested: true }),
    buildTestDrop({ cableIds: ['C-002'], idfId: 'idf2' }),
    buildTestDrop({ cableIds: ['C-003'] }),
  ];
  const idfs = [buildTestIdf({ id: 'idf2', name: 'IDF-2' })];
  const { restartApp } = await renderDropList(drops, { idfs });
  await restartApp('/projects/project1');

  await pressButtons(/^IDF-2, /);
  await pressButtons('To do');
  await pressControl('radio', 'Needs testing');

  expect(listRowLabels()).toEqual(['C-002']);
});

test('a change is undone with 1 gesture', async () => {
  const { readStoredDrops } = await renderDropList(buildTestDrops(1));
  await pressControl('checkbox', 'Patched, C-001');

  await pressButtons('Undo');

  expect((await readStoredDrops())[0]?.patched).toBe(false);
});
