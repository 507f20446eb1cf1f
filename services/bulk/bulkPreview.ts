import type { Drop } from '../models/entities';
import { FieldError, UserError } from '../models/errors';
import { assertDropLimit } from '../records/commitRules';
import { buildBulkBatch, type BulkBatch, type BulkInput } from './bulkBatch';

export interface BulkPreview {
  /** Null while the batch cannot be created. `errors` then says why, by field. */
  batch: BulkBatch | null;
  errors: Partial<Record<'prefix' | 'start' | 'end' | 'padWidth', string>>;
}

/** `dropCount` counts the project's drops. `scopeDrops` is as for `buildBulkBatch`. */
export function previewBulkBatch(
  input: BulkInput,
  scopeDrops: ReadonlyMap<string, Drop>,
  dropCount: number,
): BulkPreview {
  try {
    const batch = buildBulkBatch(input, scopeDrops);
    assertDropLimit(dropCount, batch.freeGroups.length);
    return { batch, errors: {} };
  } catch (error) {
    if (error instanceof FieldError) return { batch: null, errors: error.fieldErrors };
    if (error instanceof UserError) return { batch: null, errors: { end: error.message } };
    throw error;
  }
}
