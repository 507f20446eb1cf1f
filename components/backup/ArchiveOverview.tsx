import { useServices } from '../../contexts/ServicesContext';
import { hasMediaFiles, type Archive } from '../../services/backup/archive';
import {
  countContents,
  countMedia,
  listMediaItems,
  listMediaPhrases,
} from '../../services/backup/summary';
import { formatDayAndTime } from '../../services/text/dates';
import { formatCount, formatList } from '../../services/text/format';
import { Notice } from '../ui/Notice';
import { ContentsSummary } from './ContentsSummary';

function describeGlobalRecords({ records }: Archive): string {
  const counts = [
    [records.groups.length, 'group'],
    [records.dropTypes.length, 'drop type'],
    [records.templates.length, 'template'],
  ] as const;
  const phrases = counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  return phrases.length > 0 ? `With ${formatList(phrases)}` : 'No groups, drop types or templates';
}

/** When an archive was made, what it holds, and which media it lacks. */
export function ArchiveOverview({ archive }: { archive: Archive }) {
  const { clock } = useServices();
  const mediaItems = listMediaItems(archive.records);
  const includedItems = mediaItems.filter((item) => hasMediaFiles(archive.mediaFiles, item));
  const omittedItems = mediaItems.filter((item) => !hasMediaFiles(archive.mediaFiles, item));
  const omittedMedia = formatList(listMediaPhrases(countMedia(omittedItems)));
  const isSnapshot = archive.source === 'snapshot';
  return (
    <>
      <ContentsSummary
        title={`${isSnapshot ? 'Taken' : 'Created'} ${formatDayAndTime(archive.createdAt, clock.now())}`}
        caption={describeGlobalRecords(archive)}
        counts={{ ...countContents(archive.records), ...countMedia(includedItems) }}
      />
      {!!omittedMedia && (
        <Notice tone={isSnapshot ? 'attention' : 'neutral'} icon="image-off-outline">
          {isSnapshot
            ? `${omittedMedia} will be left out: no longer on this phone.`
            : `This file was made without ${omittedMedia}.`}
        </Notice>
      )}
    </>
  );
}
