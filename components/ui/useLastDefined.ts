import { useState } from 'react';

/** Keeps a deleted record, so that its screen does not flash "not found" while it closes. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
