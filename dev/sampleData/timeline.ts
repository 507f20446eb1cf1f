import { getWeekStart } from '../../services/drops/stats';
import type { Timestamp } from '../../services/models/entities';

const DAY_MS = 86_400_000;

/** Timeline positions from here to 1 fall in the current week, whatever the weekday. */
const WEEK_START_POSITION = 0.86;

/** Maps a position from 0 (the project's creation) to 1 (now) to a time. */
export type Timeline = (position: number) => Timestamp;

export function createTimeline(now: Date, ageInDays: number): Timeline {
  const weekStartMs = Date.parse(getWeekStart(now));
  const startMs = weekStartMs - ageInDays * DAY_MS;
  return (position) => {
    const offset = position - WEEK_START_POSITION;
    const offsetMs =
      offset < 0
        ? (offset / WEEK_START_POSITION) * (weekStartMs - startMs)
        : (offset / (1 - WEEK_START_POSITION)) * (now.getTime() - weekStartMs);
    return new Date(weekStartMs + offsetMs).toISOString();
  };
}
