import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesProvider } from '../../contexts/ServicesContext';
import type { Services } from '../../services/device/types';
import { prepareServices, type LaunchOptions } from './createTestStore';
import { readStoredRecords } from './storedRecords';

/** Runs pending promises and the timers that are due within `durationMs`, then renders. */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services: Services, initialUrl: string): Promise<void> {
  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesProvider value={services}>{children}</ServicesProvider>;
  }
  renderRouter('./app', { initialUrl, wrapper: Wrapper });
  // The first pass loads the records and fonts. The second runs the effects of the first screen.
  await advanceTimers();
  await advanceTimers(100);
}

/** Renders the real routes and store on fake services, with Jest's fake timers on. */
export async function renderApp(options: LaunchOptions & { initialUrl?: string } = {}) {
  const services = await prepareServices(options);
  await launchApp(services, options.initialUrl ?? '/');
  return {
    services,
    readStoredRecords: () => readStoredRecords(services.storage),
    /** Discards all state in memory, and launches again on the same storage and files. */
    restartApp: async (initialUrl = '/') => {
      screen.unmount();
      await launchApp(services, initialUrl);
    },
  };
}
