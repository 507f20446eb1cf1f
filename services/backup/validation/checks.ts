// yup needs 15 seconds for 50,000 drops on a phone, so a file's records get these plain predicates.

export type Check = (value: unknown) => boolean;

/** One check for each field of `Item`, so that the compiler finds a field without one. */
export type Shape<Item> = Record<keyof Item, Check>;

const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,63}$/;
const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const isBoolean: Check = (value) => typeof value === 'boolean';

export const isTimestamp: Check = (value) =>
  typeof value === 'string' && TIMESTAMP_PATTERN.test(value);

/** An ID becomes a directory name, a route segment and an object key, so `constructor` is none. */
export const isId: Check = (value) =>
  typeof value === 'string' && ID_PATTERN.test(value) && !(value in Object.prototype);

export function allowNull(check: Check): Check {
  return (value) => value === null || check(value);
}

export function allowUndefined(check: Check): Check {
  return (value) => value === undefined || check(value);
}

export function matchText(maxLength: number): Check {
  return (value) => typeof value === 'string' && value.length <= maxLength;
}

export function matchName(maxLength: number): Check {
  return (value) => typeof value === 'string' && value.length <= maxLength && value.trim() !== '';
}

export function matchNumber(min: number, max: number): Check {
  return (value) => typeof value === 'number' && value >= min && value <= max;
}

export function matchInteger(min: number, max = Number.MAX_SAFE_INTEGER): Check {
  const isInRange = matchNumber(min, max);
  return (value) => Number.isInteger(value) && isInRange(value);
}

export function matchOneOf(values: readonly unknown[]): Check {
  return (value) => values.includes(value);
}

export function matchArray(isElement: Check): Check {
  return (value) => Array.isArray(value) && value.every(isElement);
}

export function matchTimestampMap(isKey: Check): Check {
  return (value) => {
    if (!isObject(value)) return false;
    for (const key in value) if (!isKey(key) || !isTimestamp(value[key])) return false;
    return true;
  };
}

/** Returns the first field that fails its check. It deletes each field that the shape lacks. */
export type InvalidFieldFinder = (item: Record<string, unknown>) => string | undefined;

export function createInvalidFieldFinder<Item>(shape: Shape<Item>): InvalidFieldFinder {
  const fields = Object.keys(shape);
  const checks: Check[] = Object.values(shape);
  return (item) => {
    let definedCount = 0;
    for (let index = 0; index < fields.length; index++) {
      const value = item[fields[index]!];
      if (!checks[index]!(value)) return fields[index];
      if (value !== undefined) definedCount++;
    }
    const itemFields = Object.keys(item);
    if (itemFields.length > definedCount) {
      for (const field of itemFields) if (!fields.includes(field)) delete item[field];
    }
    return undefined;
  };
}

export function matchShape<Item>(shape: Shape<Item>): Check {
  const findInvalidField = createInvalidFieldFinder<Item>(shape);
  return (value) => isObject(value) && findInvalidField(value) === undefined;
}
