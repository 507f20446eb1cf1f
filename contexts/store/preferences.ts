import {
  getProjectPreferencePrefix,
  writePreference,
  type Preference,
} from '../../services/storage/preferences';
import { preferenceChanged } from './actions';
import type { AppThunk } from './createStore';
import type { RootState } from './reducers';

export function selectPreference<Value>(
  state: RootState,
  { key, defaultValue }: Preference<Value>,
): Value {
  return (state.preferences[key] as Value | undefined) ?? defaultValue;
}

function changePreference(key: string, value: unknown): AppThunk {
  return async (dispatch, getState, { services }) => {
    dispatch(preferenceChanged({ key, value }));
    if (getState().loadStatus !== 'ready') return;
    // After a rejected write the value still applies until the app closes.
    await writePreference(services.storage, key, value).catch(() => undefined);
  };
}

/** Applies `value` at once, and resolves after the write. It never rejects. */
export function setPreference<Value>(preference: Preference<Value>, value: Value): AppThunk {
  return changePreference(preference.key, value);
}

export function removeProjectPreferences(projectId: string): AppThunk {
  return async (dispatch, getState) => {
    const prefix = getProjectPreferencePrefix(projectId);
    const keys = Object.keys(getState().preferences).filter((key) => key.startsWith(prefix));
    for (const key of keys) await dispatch(changePreference(key, undefined));
  };
}
