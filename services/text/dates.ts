import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

import type { Timestamp } from '../models/entities';

/** Gives `today`, `yesterday`, `Jan 4` or, in another year than `now`, `Jan 4, 2026`. */
export function formatDay(timestamp: Timestamp, now: Date): string {
  if (isSameDay(timestamp, now)) return 'today';
  if (isSameDay(timestamp, subDays(now, 1))) return 'yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Gives the day and the time: `today at 2:41 PM`. */
export function formatDayAndTime(timestamp: Timestamp, now: Date): string {
  return `${formatDay(timestamp, now)} at ${format(timestamp, 'h:mm a')}`;
}
