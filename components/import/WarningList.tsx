import { groupBy } from '../../services/collections';
import { formatRowReference, type RowWarning } from '../../services/import/sheet';
import { formatCount } from '../../services/text/format';
import { PreviewList } from '../ui/PreviewList';

export function WarningList({ warnings }: { warnings: readonly RowWarning[] }) {
  const items = [...groupBy(warnings, formatRowReference)].map(([subject, rowWarnings]) => ({
    subject,
    detail: rowWarnings.map(({ message }) => message).join('\n'),
  }));
  return (
    <PreviewList
      title={`${formatCount(items.length, 'row')} skipped or partly read`}
      icon="alert-outline"
      color="attention"
      subjectVariant="secondaryStrong"
      items={items}
    />
  );
}
