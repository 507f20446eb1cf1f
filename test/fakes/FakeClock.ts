import type { Clock } from '../../services/device/types';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  private timeMs = Date.parse('2026-03-10T15:00:00.000Z');

  now(): Date {
    return new Date(this.timeMs);
  }

  setTime(time: Date | string): void {
    this.timeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
