import type { MergeSummary } from '../../services/merge/mergeSummary';
import { formatCount, formatNumber } from '../../services/text/format';
import { PreviewList } from '../ui/PreviewList';

/** What the merge takes away comes first. */
export function ChangeLists({ summary }: { summary: MergeSummary }) {
  const { deletions, clearedFlags, revivedDrops, editedDrops, otherChanges } = summary;
  return (
    <>
      <PreviewList
        icon="trash-can-outline"
        color="error"
        title={`${formatNumber(deletions.length)} will be deleted`}
        description={
          summary.deletedMediaCount > 0
            ? 'Deleted on another phone. A snapshot cannot bring back a photo or plan.'
            : 'Deleted on another phone.'
        }
        items={deletions}
      />
      <PreviewList
        icon="checkbox-blank-off-outline"
        color="attention"
        title={`Cleared on ${formatCount(clearedFlags.length, 'drop')}`}
        items={clearedFlags}
      />
      <PreviewList
        icon="restore"
        title={`${formatCount(revivedDrops.length, 'drop')} will come back`}
        description="Changed on another phone after the deletion."
        items={revivedDrops}
      />
      <PreviewList
        icon="pencil-outline"
        title={`${formatCount(editedDrops.length, 'drop')} edited`}
        items={editedDrops}
      />
      <PreviewList
        icon="dots-horizontal-circle-outline"
        title={formatCount(otherChanges.length, 'other change')}
        items={otherChanges}
        subjectVariant="secondaryStrong"
      />
    </>
  );
}
