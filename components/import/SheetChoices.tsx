import { formatCount } from '../../services/text/format';
import { ListCard } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { SectionHeader } from '../ui/SectionHeader';

interface SheetChoicesProps {
  sheets: readonly {
    name: string | null;
    rowCount: number;
    isIncluded: boolean;
    isHidden?: boolean;
  }[];
  onToggle: (sheetIndex: number) => void;
}

/** Renders nothing for a file of one sheet. */
export function SheetChoices({ sheets, onToggle }: SheetChoicesProps) {
  if (sheets.length < 2) return null;
  return (
    <>
      <SectionHeader title="Sheets" />
      <ListCard>
        {sheets.map(({ name, rowCount, isIncluded, isHidden }, index) => (
          <ChoiceRow
            key={index}
            role="checkbox"
            title={name ?? ''}
            description={`${formatCount(rowCount, 'row')}${isHidden ? ' · hidden sheet' : ''}`}
            checked={isIncluded}
            onPress={() => onToggle(index)}
          />
        ))}
      </ListCard>
    </>
  );
}
