import { useEffect, useRef, useState } from 'react';

import { CancelledError, type TaskObserver } from '../../services/tasks/progress';
import { useAsyncAction } from './useAsyncAction';

export type Task = ReturnType<typeof useTask>;

/** `useAsyncAction` with progress and cancellation. Leaving the screen cancels too. */
export function useTask() {
  const { runAction, isPending, errorMessage } = useAsyncAction();
  const controllerRef = useRef<AbortController>(null);
  const [fraction, setFraction] = useState(0);

  useEffect(() => () => controllerRef.current?.abort(), []);

  // Whole percents, so that a long task renders its screen at most 100 times.
  const onProgress = (nextFraction: number) => setFraction(Math.floor(nextFraction * 100) / 100);

  function runTask(action: (observer: TaskObserver) => Promise<unknown>): void {
    runAction(async () => {
      controllerRef.current = new AbortController();
      setFraction(0);
      try {
        await action({ onProgress, signal: controllerRef.current.signal });
      } catch (error) {
        if (!(error instanceof CancelledError)) throw error;
      }
    });
  }

  const cancelTask = () => controllerRef.current?.abort();
  return { runTask, cancelTask, isPending, fraction, errorMessage };
}
