import { object, string } from 'yup';

import { FieldError } from '../models/errors';
import { MAX_CABLE_ID_LENGTH } from '../models/limits';
import { dropSizeSchema, validateInput } from '../models/schemas';
import { formatNumber } from '../text/format';

const MAX_BULK_CABLE_COUNT = 2000;
export const MAX_PAD_WIDTH = 6;
/** A longer number is not exact as a JavaScript number. */
const MAX_DIGIT_COUNT = 15;
const CABLE_LETTERS = 'ABCD';

/** `consecutive` gives each cable a number. `lettered` gives each drop one, and each cable a letter. */
export type Numbering = 'consecutive' | 'lettered';

/** The range as it is typed. */
export interface BulkRange {
  prefix: string;
  start: string;
  end: string;
  padWidth: string;
  size: number;
  numbering: Numbering;
}

function createNumberSchema(label: string, requiredMessage: string) {
  return string()
    .trim()
    .required(requiredMessage)
    .matches(/^\d*$/, `${label} must be a whole number, 0 or higher`)
    .max(MAX_DIGIT_COUNT, `${label} can have at most ${MAX_DIGIT_COUNT} digits`);
}

const bulkRangeSchema = object({
  start: createNumberSchema('From', 'Enter the first number in From'),
  end: createNumberSchema('To', 'Enter the last number in To'),
  padWidth: string()
    .trim()
    .defined()
    .matches(new RegExp(`^0*[0-${MAX_PAD_WIDTH}]?$`), `Digits must be from 0 to ${MAX_PAD_WIDTH}`),
  size: dropSizeSchema,
});

/** Returns the cable IDs of each drop. Throws a `FieldError` when `range` is invalid or too large. */
export function generateCableIdGroups(range: BulkRange): string[][] {
  const values = validateInput(bulkRangeSchema, range);
  const { size } = values;
  const start = Number(values.start);
  const end = Number(values.end);
  const padWidth = Number(values.padWidth);
  if (end < start) throw new FieldError({ end: `To must be ${start} or higher` });

  const suffixes = range.numbering === 'lettered' ? [...CABLE_LETTERS.slice(0, size)] : [''];
  const cableCount = (end - start + 1) * suffixes.length;
  if (cableCount > MAX_BULK_CABLE_COUNT) {
    throw new FieldError({
      end:
        `This range has ${formatNumber(cableCount)} cables. ` +
        `Create at most ${formatNumber(MAX_BULK_CABLE_COUNT)} at a time.`,
    });
  }

  // A space at the end of the prefix is inside the ID, as in `AP 12`.
  const prefix = range.prefix.trimStart();
  const formatStem = (number: number) => prefix + String(number).padStart(padWidth, '0');
  const idLength = `${formatStem(end)}${suffixes[0]}`.length;
  if (idLength > MAX_CABLE_ID_LENGTH) {
    throw new FieldError({
      prefix:
        `The last cable ID would have ${formatNumber(idLength)} characters. ` +
        `Use at most ${MAX_CABLE_ID_LENGTH}.`,
    });
  }

  const cableIds: string[] = [];
  for (let number = start; number <= end; number++) {
    for (const suffix of suffixes) cableIds.push(formatStem(number) + suffix);
  }
  return Array.from({ length: Math.ceil(cableCount / size) }, (_, index) =>
    cableIds.slice(index * size, (index + 1) * size),
  );
}
