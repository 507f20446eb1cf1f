import type { NewRecords } from '../../services/import/DropBuilder';
import { formatCount } from '../../services/text/format';
import { Notice } from '../ui/Notice';
import { PreviewList } from '../ui/PreviewList';
import { CountSummary } from '../ui/SummaryCard';

interface NewDropsSummaryProps {
  newRecords: NewRecords;
  matchedDropCount: number;
}

export function NewDropsSummary({ newRecords, matchedDropCount }: NewDropsSummaryProps) {
  const { dropItems, cableCount, idfCount, dropTypeCount } = newRecords;
  return (
    <>
      <CountSummary
        headline={{ count: dropItems.length, singular: 'new drop', plural: 'new drops' }}
        figures={[
          { count: cableCount, singular: 'cable', plural: 'cables' },
          { count: idfCount, singular: 'new IDF', plural: 'new IDFs' },
          { count: dropTypeCount, singular: 'new type', plural: 'new types' },
        ]}
      />
      {matchedDropCount > 0 && (
        <Notice tone="success">
          {formatCount(matchedDropCount, 'drop is', 'drops are')} already in the project. No
          progress or note is cleared.
        </Notice>
      )}
    </>
  );
}

export function NewDropList({ newRecords }: { newRecords: NewRecords }) {
  return (
    <PreviewList
      title="New drops"
      icon="playlist-plus"
      color="primary"
      items={newRecords.dropItems}
    />
  );
}
