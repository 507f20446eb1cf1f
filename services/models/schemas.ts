import { array, boolean, number, object, string, ValidationError, type Schema } from 'yup';

import { formatNumber } from '../text/format';
import { FieldError } from './errors';
import * as limits from './limits';

function createTextSchema(maxLength: number) {
  return string()
    .trim()
    .defined()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

function createNameSchema(maxLength: number, requiredMessage = 'Enter a name') {
  return createTextSchema(maxLength).required(requiredMessage);
}

const flagSchema = boolean().defined();
const referenceSchema = string().nullable().defined();
const stageFlagSchemas = {
  roughPulled: flagSchema,
  terminated: flagSchema,
  tested: flagSchema,
  patched: flagSchema,
};

export const dropSizeSchema = number().required().integer().min(1).max(limits.MAX_DROP_SIZE);

export const groupInputSchema = object({ name: createNameSchema(limits.MAX_GROUP_NAME_LENGTH) });

export const projectInputSchema = object({
  name: createNameSchema(limits.MAX_PROJECT_NAME_LENGTH),
  client: createTextSchema(limits.MAX_CLIENT_LENGTH).nullable(),
  groupId: referenceSchema,
});

export const idfInputSchema = object({ name: createNameSchema(limits.MAX_IDF_NAME_LENGTH) });

export const dropTypeInputSchema = object({
  name: createNameSchema(limits.MAX_DROP_TYPE_NAME_LENGTH),
});

export const templateInputSchema = object({
  name: createNameSchema(limits.MAX_TEMPLATE_NAME_LENGTH),
  size: dropSizeSchema,
  dropTypeId: referenceSchema,
  defaultFlags: object(stageFlagSchemas),
});

export const dropValuesSchema = object({
  idfId: referenceSchema,
  dropTypeId: referenceSchema,
  cableIds: array(createNameSchema(limits.MAX_CABLE_ID_LENGTH, 'Enter a cable ID'))
    .required()
    .min(1)
    .max(limits.MAX_DROP_SIZE),
  location: createTextSchema(limits.MAX_LOCATION_LENGTH),
  ...stageFlagSchemas,
  completeOverride: flagSchema,
  attention: flagSchema,
  notes: createTextSchema(limits.MAX_NOTES_LENGTH),
});

export const captionInputSchema = object({ caption: createTextSchema(limits.MAX_CAPTION_LENGTH) });

/** Returns `input` trimmed and without unknown keys, or throws a `FieldError`. */
export function validateInput<Output>(schema: Schema<Output>, input: unknown): Output {
  try {
    return schema.validateSync(input, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new FieldError(
      Object.fromEntries(error.inner.map(({ path, message }) => [path, message])),
    );
  }
}
