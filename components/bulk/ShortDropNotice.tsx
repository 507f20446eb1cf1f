import type { BulkBatch } from '../../services/bulk/bulkBatch';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

/** Renders nothing when the range divides evenly by `size`. */
export function ShortDropNotice({ batch, size }: { batch: BulkBatch; size: number }) {
  const lastSize = batch.groups.at(-1)?.length ?? size;
  if (lastSize === size) return null;
  return (
    <Notice tone="attention">
      <AppText variant="secondaryStrong" color="attention">
        The last drop is short.
      </AppText>{' '}
      {`It has ${lastSize} of ${size} cables.`}
    </Notice>
  );
}
