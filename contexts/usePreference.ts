import type { Preference } from '../services/storage/preferences';
import { useAppDispatch, useAppSelector } from './store/hooks';
import { selectPreference, setPreference } from './store/preferences';

export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectPreference(state, preference));
  return [value, (nextValue) => void dispatch(setPreference(preference, nextValue))];
}
