import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectIdfs } from '../../contexts/store/selectors';
import { NO_IDF_LABEL } from '../../services/models/labels';
import { NewIdfSheet } from '../idfs/NewIdfSheet';
import { ListRow } from '../ui/ListRow';
import { PickerSheet } from '../ui/PickerSheet';
import { buildPickerOptions } from './pickerOptions';
import type { RecordPickerSheetProps } from './pickerProps';

/** Offers the IDFs of the current project. */
export function IdfPickerSheet({ title = 'IDF', ...sheetProps }: RecordPickerSheetProps) {
  const { id: projectId } = useProject();
  const idfs = useAppSelector((state) => selectIdfs(state, projectId));
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return <NewIdfSheet onCreate={sheetProps.onChange} onDismiss={sheetProps.onDismiss} />;
  }
  return (
    <PickerSheet {...sheetProps} title={title} options={buildPickerOptions(idfs, NO_IDF_LABEL)}>
      <ListRow icon="plus" title="New IDF" onPress={() => setIsCreating(true)} />
    </PickerSheet>
  );
}
