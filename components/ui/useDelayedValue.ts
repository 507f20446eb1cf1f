import { useEffect, useState } from 'react';

/**
 * Follows `value` in a later task, so that rendering search results does not delay typing. React's
 * `useDeferredValue` cannot feed a FlashList: it changes its row indexes during render, so a scroll
 * that interrupts a deferred render makes it read past the end of the old data.
 */
export function useDelayedValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value));
    return () => clearTimeout(timer);
  }, [value]);
  return delayedValue;
}
