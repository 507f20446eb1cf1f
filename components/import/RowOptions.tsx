import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectIdfs } from '../../contexts/store/selectors';
import {
  listSheetNamesWithoutIdf,
  type PullSheetOptions,
} from '../../services/import/pullSheet/pullSheetOptions';
import { dropTypeInputSchema, idfInputSchema } from '../../services/models/schemas';
import { ListCard } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { NameForAllField } from './NameForAllField';

const SHOWN_SHEET_NAME_COUNT = 3;

interface RowOptionsProps {
  options: PullSheetOptions;
  onChange: (changes: Partial<PullSheetOptions>) => void;
}

export function RowOptions({ options, onChange }: RowOptionsProps) {
  const { id: projectId } = useProject();
  const idfs = useAppSelector((state) => selectIdfs(state, projectId));
  const dropTypes = useAppSelector(selectDropTypes);
  const sheetNames = listSheetNamesWithoutIdf(options.tables);
  const shownNames = sheetNames.slice(0, SHOWN_SHEET_NAME_COUNT).join(', ');
  return (
    <>
      <SectionHeader title="Rows" />
      <ListCard>
        {sheetNames.length > 0 && options.idfNameForAll === null && (
          <SwitchRow
            title="Use sheet names as IDFs"
            description={sheetNames.length > SHOWN_SHEET_NAME_COUNT ? `${shownNames}…` : shownNames}
            value={options.usesSheetNamesAsIdfs}
            onChange={(usesSheetNamesAsIdfs) => onChange({ usesSheetNamesAsIdfs })}
          />
        )}
        <SwitchRow
          title="Group lettered rows"
          description={
            options.groupsLetteredRows ? '214A and 214B become one drop' : 'Each row is one drop'
          }
          value={options.groupsLetteredRows}
          onChange={(groupsLetteredRows) => onChange({ groupsLetteredRows })}
        />
      </ListCard>
      <NameForAllField
        label="IDF for all rows"
        newNameTitle="New IDF"
        existingItems={idfs}
        schema={idfInputSchema}
        value={options.idfNameForAll}
        onChange={(idfNameForAll) => onChange({ idfNameForAll })}
      />
      <NameForAllField
        label="Type for all rows"
        newNameTitle="New type"
        existingItems={dropTypes}
        schema={dropTypeInputSchema}
        value={options.dropTypeNameForAll}
        onChange={(dropTypeNameForAll) => onChange({ dropTypeNameForAll })}
      />
    </>
  );
}
