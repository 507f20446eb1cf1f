import { countMedia, listMediaPhrases } from '../../services/backup/summary';
import type { MergeSummary } from '../../services/merge/mergeSummary';
import { formatCount, formatList } from '../../services/text/format';
import { Notice } from '../ui/Notice';

export function MergeNotices({ summary }: { summary: MergeSummary }) {
  const duplicates = formatCount(summary.newDuplicateCount, 'drop');
  const missingMedia = formatList(listMediaPhrases(countMedia(summary.missingMediaItems)));
  return (
    <>
      {summary.newDuplicateCount > 0 && (
        <Notice tone="attention" icon="content-duplicate">
          {`Both phones used the same cable ID: ${duplicates} kept, with the duplicate badge.`}
        </Notice>
      )}
      {!!missingMedia && (
        <Notice tone="neutral" icon="image-off-outline">
          {`${missingMedia} not included. Ask for a file with photos and plans.`}
        </Notice>
      )}
    </>
  );
}
