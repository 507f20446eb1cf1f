import { screen } from 'expo-router/testing-library';

import { FakeClock } from '../fakes/FakeClock';
import { pressButtons } from '../support/actions';
import { buildTestRecords } from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';

/** The overview reads the clock while it renders. */
async function crashOverview() {
  const clock = new FakeClock();
  await renderApp({ records: buildTestRecords(), services: { clock } });
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const readClock = jest.spyOn(clock, 'now').mockImplementation(() => {
    throw new Error('The clock failed');
  });
  await pressButtons(/^Main Office/);
  readClock.mockRestore();
  consoleError.mockRestore();
}

test('an error while rendering shows the error screen', async () => {
  await crashOverview();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Try again reopens the app with its records', async () => {
  await crashOverview();

  await pressButtons('Try again');
  await advanceTimers(100);

  expect(screen.getAllByText('Main Office')).not.toHaveLength(0);
});
