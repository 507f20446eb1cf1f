import { formatDay, formatDayAndTime } from '../../../services/text/dates';

const NOW = new Date('2026-01-14T21:00:00-06:00');

test.each([
  ['2026-01-14T06:00:00.000Z', 'today'],
  ['2026-01-14T05:59:00.000Z', 'yesterday'],
  ['2026-01-04T18:00:00.000Z', 'Jan 4'],
  ['2026-01-01T02:00:00.000Z', 'Dec 31, 2025'],
])('formats %s by its local day as "%s"', (timestamp, expectedText) => {
  expect(formatDay(timestamp, NOW)).toBe(expectedText);
});

test('adds the local time to the day', () => {
  expect(formatDayAndTime('2026-01-14T20:41:00.000Z', NOW)).toBe('today at 2:41 PM');
});
