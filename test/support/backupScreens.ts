import { fireEvent, screen } from 'expo-router/testing-library';

import { LINKED_RECORDS, createMediaFileSystem } from './archives';
import { advanceTimers, renderApp } from './renderApp';

export function renderLinkedApp(initialUrl: string) {
  const fileSystem = createMediaFileSystem(LINKED_RECORDS);
  return renderApp({ records: LINKED_RECORDS, services: { fileSystem }, initialUrl });
}

/** Presses a control, and runs the work that it starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(100);
}
