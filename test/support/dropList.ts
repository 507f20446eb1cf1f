import { fireEvent, screen } from 'expo-router/testing-library';

import type { Drop } from '../../services/models/entities';
import { getProjectContents } from '../../services/records/records';
import { buildTestRecords, TEST_PROJECT_ID } from './builders';
import { advanceTimers, renderApp } from './renderApp';

export const DROP_LIST_URL = `/projects/${TEST_PROJECT_ID}/drops`;

export async function renderDropList(
  drops: readonly Drop[],
  collections?: Parameters<typeof buildTestRecords>[0],
) {
  const records = buildTestRecords({ drops, ...collections });
  const app = await renderApp({ records, initialUrl: DROP_LIST_URL });
  const readStoredDrops = async () =>
    getProjectContents(await app.readStoredRecords(), TEST_PROJECT_ID).drops;
  return { ...app, readStoredDrops };
}

/** The labels of the rendered rows whose cable IDs start with `C-`, from top to bottom. */
export function listRowLabels(): string[] {
  const getTop = (row: ReturnType<typeof screen.getByText>): number =>
    row.props.style?.top ?? getTop(row.parent!);
  // The list recycles its cells, so their order in the tree is not their order on the screen.
  return screen
    .queryAllByLabelText(/^C-/)
    .sort((left, right) => getTop(left) - getTop(right))
    .map((row) => row.props.accessibilityLabel);
}

export async function fireControlEvent(label: string, eventName: string, event?: unknown) {
  fireEvent(screen.getByLabelText(label), eventName, event);
  await advanceTimers();
}

/** By label, because a row's badge gives the row the same accessible name as the chip. */
export const pressChip = (label: string) => fireControlEvent(label, 'press');
export const longPressRow = (label: string) => fireControlEvent(label, 'longPress');
export const swipeRow = (label: string) => fireControlEvent(label, 'swipeableWillOpen');

export async function scrollToRow(rowIndex: number): Promise<void> {
  const [label] = listRowLabels();
  await fireControlEvent(label!, 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * 100 },
      contentSize: { width: 400, height: 100_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTimers(200);
}
