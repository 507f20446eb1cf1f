import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers } from './renderApp';

/** Presses the last control with `role` and `name`, which is the topmost, and awaits its effects. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTimers();
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}
