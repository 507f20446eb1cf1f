import { assertDropReferences } from '../drops/dropReferences';
import type { Drop, DropValues } from '../models/entities';
import { FieldError } from '../models/errors';
import { dropValuesSchema, validateInput } from '../models/schemas';
import { getProjectContents, type Records } from '../records/records';
import { describeConflicts, findCableConflicts, indexScopeDrops } from './cableConflicts';

export function getCableFieldPath(index: number): string {
  return `cableIds[${index}]`;
}

/** Returns `input` trimmed. Throws for an invalid field, and for a conflict that `storedDrop` lacks. */
export function validateDrop(
  records: Records,
  projectId: string,
  input: DropValues,
  storedDrop?: Drop,
): DropValues {
  const values = validateInput(dropValuesSchema, input);
  assertDropReferences(records, projectId, values);

  const { drops, idfs } = getProjectContents(records, projectId);
  const scopeDrops = indexScopeDrops(drops, values, storedDrop?.id);
  const fieldErrors = findCableConflicts(scopeDrops, values, storedDrop)
    .filter((conflict) => conflict.isIntroduced)
    .flatMap((conflict) =>
      describeConflicts([conflict], { idfs, dropTypes: records.dropTypes }).map(
        ({ subject, detail }) =>
          [getCableFieldPath(conflict.index), `${subject} ${detail}`] as const,
      ),
    );
  if (fieldErrors.length > 0) throw new FieldError(Object.fromEntries(fieldErrors));
  return values;
}
