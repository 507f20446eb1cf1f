import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectIdfs } from '../../contexts/store/selectors';
import type { DropValues } from '../../services/models/entities';
import { findById } from '../../services/records/records';
import { DropTypeField } from '../pickers/DropTypeField';
import { IdfField } from '../pickers/IdfField';
import { FieldRow, HALF_ROW_CHARACTER_COUNT, useFieldStyle } from '../ui/FieldRow';

type TypeAndIdf = Pick<DropValues, 'dropTypeId' | 'idfId'>;

/** A longer name gets a row of its own, where a shorter one would wrap to at most two lines. */
const MAX_HALF_ROW_NAME_LENGTH = 20;

interface TypeAndIdfFieldsProps {
  values: TypeAndIdf;
  onChange: (values: Partial<TypeAndIdf>) => void;
}

export function TypeAndIdfFields({ values, onChange }: TypeAndIdfFieldsProps) {
  const { id: projectId, archived } = useProject();
  const dropType = findById(useAppSelector(selectDropTypes), values.dropTypeId);
  const idf = useAppSelector((state) => findById(selectIdfs(state, projectId), values.idfId));
  const nameLength = Math.max(dropType?.name.length ?? 0, idf?.name.length ?? 0);
  const style = useFieldStyle()(
    nameLength > MAX_HALF_ROW_NAME_LENGTH ? nameLength : HALF_ROW_CHARACTER_COUNT,
  );
  return (
    <FieldRow>
      <DropTypeField
        value={values.dropTypeId}
        onChange={(dropTypeId) => onChange({ dropTypeId })}
        disabled={archived}
        style={style}
      />
      <IdfField
        value={values.idfId}
        onChange={(idfId) => onChange({ idfId })}
        disabled={archived}
        style={style}
      />
    </FieldRow>
  );
}
