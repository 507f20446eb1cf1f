import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes } from '../../contexts/store/selectors';
import { NO_TYPE_LABEL } from '../../services/models/labels';
import { NewDropTypeSheet } from '../settings/NewDropTypeSheet';
import { ListRow } from '../ui/ListRow';
import { PickerSheet } from '../ui/PickerSheet';
import { SPACING } from '../ui/theme';
import { DropTypeSuggestions } from './DropTypeSuggestions';
import { buildPickerOptions } from './pickerOptions';
import type { RecordPickerSheetProps } from './pickerProps';

export function DropTypePickerSheet({ title = 'Type', ...sheetProps }: RecordPickerSheetProps) {
  const { onChange, onDismiss } = sheetProps;
  const dropTypes = useAppSelector(selectDropTypes);
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) return <NewDropTypeSheet onCreate={onChange} onDismiss={onDismiss} />;
  return (
    <PickerSheet
      {...sheetProps}
      title={title}
      options={buildPickerOptions(dropTypes, NO_TYPE_LABEL)}
    >
      <ListRow icon="plus" title="New type" onPress={() => setIsCreating(true)} />
      <DropTypeSuggestions
        style={styles.suggestions}
        onCreate={(dropTypeId) => {
          onDismiss();
          onChange(dropTypeId);
        }}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ suggestions: { paddingHorizontal: SPACING.lg } });
