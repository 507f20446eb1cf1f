import {
  removeProjectPreferences,
  selectPreference,
  setPreference,
} from '../../contexts/store/preferences';
import { defineProjectPreference } from '../../services/storage/preferences';
import { FakeStorage } from '../fakes/FakeStorage';
import { createTestStore } from '../support/createTestStore';

const SORT_ORDER = { key: 'sortOrder', defaultValue: 'cableId' };

test('keeps a value after a restart', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(setPreference(SORT_ORDER, 'location'));
  const { store: restartedStore } = await createTestStore({ services });
  expect(selectPreference(restartedStore.getState(), SORT_ORDER)).toBe('location');
});

test('applies a value whose write is rejected', async () => {
  const { store, services } = await createTestStore();
  services.storage.setItemFault = 'reject';
  await store.dispatch(setPreference(SORT_ORDER, 'location'));
  expect(selectPreference(store.getState(), SORT_ORDER)).toBe('location');
});

test('uses the default for a value that is invalid JSON, and loads the others', async () => {
  const values = new Map([
    ['preferences/sortOrder', '"loc'],
    ['preferences/theme', '"dark"'],
  ]);
  const { store } = await createTestStore({ services: { storage: new FakeStorage(values) } });
  expect(selectPreference(store.getState(), SORT_ORDER)).toBe('cableId');
  expect(store.getState()).toMatchObject({ loadStatus: 'ready', preferences: { theme: 'dark' } });
});

test('removes the preferences of one project, and not of one whose ID starts alike', async () => {
  const { store, services } = await createTestStore();
  const preferences = ['p1', 'p10'].map((id) => defineProjectPreference(id, 'search', ''));
  for (const preference of preferences) await store.dispatch(setPreference(preference, 'C-0'));
  await store.dispatch(removeProjectPreferences('p1'));
  const state = (await createTestStore({ services })).store.getState();
  expect(preferences.map((preference) => selectPreference(state, preference))).toEqual(['', 'C-0']);
});
