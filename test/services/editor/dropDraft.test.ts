import {
  changeDraftCableId,
  changeDraftValues,
  EMPTY_DRAFT,
  isDraftChanged,
  resizeDraft,
} from '../../../services/editor/dropDraft';
import { buildTestDrop } from '../../support/builders';

const quadDrop = buildTestDrop({ cableIds: ['A1', 'A2', 'A3', 'X9'] });

describe('changeDraftValues', () => {
  test('holds only the changed fields', () => {
    const draft = changeDraftValues(EMPTY_DRAFT, quadDrop, { tested: true, notes: '' });
    expect(draft.changes).toEqual({ tested: true });
  });

  test('is unchanged again after a change is reverted', () => {
    const draft = changeDraftValues(EMPTY_DRAFT, quadDrop, { tested: true });
    expect(isDraftChanged(changeDraftValues(draft, quadDrop, { tested: false }))).toBe(false);
  });
});

describe('resizeDraft', () => {
  test('restores the hidden IDs when the size grows again', () => {
    const singleDraft = resizeDraft(EMPTY_DRAFT, quadDrop, 1, []);
    expect(singleDraft.changes.cableIds).toEqual(['A1']);
    expect(resizeDraft(singleDraft, quadDrop, 4, [])).toEqual(EMPTY_DRAFT);
  });

  test.each([
    [['A1'], ['A1', 'A3', 'A4']],
    [
      ['A4', 'A3'],
      ['A4', 'A3', 'A5'],
    ],
    [['214A'], ['214A', '214B', '214C']],
    [['214Y'], ['214Y', '214Z', '']],
    [['Lobby'], ['Lobby', '', '']],
  ])('extends %j to the free IDs %j when A2 is taken', (cableIds, expectedIds) => {
    const drops = [buildTestDrop({ cableIds: ['A2'] })];
    const draft = resizeDraft(EMPTY_DRAFT, buildTestDrop({ cableIds }), 3, drops);
    expect(draft.changes.cableIds).toEqual(expectedIds);
  });
});

describe('changeDraftCableId', () => {
  test('renumbers the consecutive IDs after the edited one, and keeps the others', () => {
    const edit = { index: 0, cableId: 'B7', renumbersFollowing: true };
    const { changes } = changeDraftCableId(EMPTY_DRAFT, quadDrop, edit);
    expect(changes.cableIds).toEqual(['B7', 'B8', 'B9', 'X9']);
  });

  test('changes one ID without renumbersFollowing', () => {
    const edit = { index: 0, cableId: 'B7', renumbersFollowing: false };
    const { changes } = changeDraftCableId(EMPTY_DRAFT, quadDrop, edit);
    expect(changes.cableIds).toEqual(['B7', 'A2', 'A3', 'X9']);
  });
});
