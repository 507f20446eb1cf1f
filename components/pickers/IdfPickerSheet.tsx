import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { createIdf } from '../../contexts/store/idfThunks';
import { selectIdfs } from '../../contexts/store/selectors';
import { NO_IDF_LABEL } from '../../services/models/labels';
import { ListRow } from '../ui/ListRow';
import { PickerSheet } from '../ui/PickerSheet';
import { TextEntrySheet } from '../ui/TextEntrySheet';
import { buildPickerOptions } from './pickerOptions';
import type { RecordPickerSheetProps } from './pickerProps';

/** Offers the IDFs of the current project. */
export function IdfPickerSheet({
  title = 'IDF',
  excludedId,
  ...sheetProps
}: RecordPickerSheetProps) {
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  const idfs = useAppSelector((state) => selectIdfs(state, projectId));
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return (
      <TextEntrySheet
        title="New IDF"
        label="IDF name"
        placeholder="MDF, IDF-1"
        autoCapitalize="characters"
        submitLabel="Create IDF"
        onSubmit={async (name) => {
          const { idf } = await dispatch(createIdf(projectId, name));
          sheetProps.onChange(idf.id);
        }}
        onDismiss={sheetProps.onDismiss}
      />
    );
  }
  return (
    <PickerSheet
      {...sheetProps}
      title={title}
      options={buildPickerOptions(idfs, NO_IDF_LABEL, excludedId)}
    >
      <ListRow icon="plus" title="New IDF" onPress={() => setIsCreating(true)} />
    </PickerSheet>
  );
}
