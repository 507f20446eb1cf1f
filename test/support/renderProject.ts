import { screen } from 'expo-router/testing-library';

import { getProjectContents } from '../../services/records/records';
import { buildTestRecords, TEST_PROJECT_ID } from './builders';
import { renderApp } from './renderApp';

export const PROJECT_URL = `/projects/${TEST_PROJECT_ID}`;

/** Launches at `path` within the test project, such as `/drops`. */
export async function renderProject(
  path: string,
  collections?: Parameters<typeof buildTestRecords>[0],
) {
  const app = await renderApp({
    records: buildTestRecords(collections),
    initialUrl: PROJECT_URL + path,
  });
  const readContents = async () =>
    getProjectContents(await app.readStoredRecords(), TEST_PROJECT_ID);
  return { ...app, readContents, readDrops: async () => (await readContents()).drops };
}

export function expectProjectPath(path: string): void {
  expect(screen).toHavePathname(PROJECT_URL + path);
}
