import type { KeyValueStorage } from '../device/types';

const PREFERENCE_KEY_PREFIX = 'preferences/';

/** A JSON value stored under its own key. Losing one loses no record. */
export interface Preference<Value> {
  key: string;
  /** Must keep its identity between renders: declare an object or array at module level. */
  defaultValue: Value;
}

export type PreferenceValues = Readonly<Record<string, unknown>>;

/** Preferences whose key has this prefix are removed with the project. */
export function getProjectPreferencePrefix(projectId: string): string {
  return `project/${projectId}/`;
}

export function defineProjectPreference<Value>(
  projectId: string,
  name: string,
  defaultValue: Value,
): Preference<Value> {
  return { key: getProjectPreferencePrefix(projectId) + name, defaultValue };
}

/** Omits each preference that cannot be read, so that it has its default value. */
export async function loadPreferences(storage: KeyValueStorage): Promise<PreferenceValues> {
  const keys = await storage.getAllKeys().catch(() => []);
  const values: Record<string, unknown> = {};
  await Promise.allSettled(
    keys
      .filter((key) => key.startsWith(PREFERENCE_KEY_PREFIX))
      .map(async (key) => {
        const json = await storage.getItem(key);
        if (json !== null) values[key.slice(PREFERENCE_KEY_PREFIX.length)] = JSON.parse(json);
      }),
  );
  return values;
}

/** An undefined `value` removes the preference. */
export function writePreference(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const storageKey = PREFERENCE_KEY_PREFIX + key;
  return value === undefined
    ? storage.removeItem(storageKey)
    : storage.setItem(storageKey, JSON.stringify(value));
}
