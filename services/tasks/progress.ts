const YIELD_INTERVAL_MS = 100;

/** How the caller follows and cancels long work. */
export interface TaskObserver {
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: Pick<AbortSignal, 'aborted'>;
}

export class CancelledError extends Error {}

/** Adds `amount` to the finished work. Rejects with a `CancelledError` after a cancellation. */
export type ProgressReporter = (amount: number) => Promise<void>;

export function createProgressReporter(
  totalAmount: number,
  { onProgress, signal }: TaskObserver,
): ProgressReporter {
  let finishedAmount = 0;
  let lastYieldTime = Date.now();
  return async (amount) => {
    finishedAmount += amount;
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress?.(Math.min(finishedAmount / totalAmount, 1));
      // Only a timer lets the screen render and receive the Cancel tap; a microtask does not.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) throw new CancelledError(`Cancelled at ${finishedAmount}/${totalAmount}`);
  };
}
