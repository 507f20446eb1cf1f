import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { saveDropType } from '../../contexts/store/dropTypeThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes } from '../../contexts/store/selectors';
import { listSuggestedTypeNames } from '../../services/drops/commonDropTypes';
import { Chip } from '../ui/Chip';
import { ErrorNotice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { SPACING } from '../ui/theme';
import { useAsyncAction } from '../ui/useAsyncAction';

interface DropTypeSuggestionsProps {
  onCreate?: (dropTypeId: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** One tap creates a common type. Renders nothing when all of them exist. */
export function DropTypeSuggestions({ onCreate, style }: DropTypeSuggestionsProps) {
  const dispatch = useAppDispatch();
  const names = listSuggestedTypeNames(useAppSelector(selectDropTypes));
  const { runAction, errorMessage } = useAsyncAction();
  if (names.length === 0) return null;

  const createDropType = (name: string) =>
    runAction(async () => {
      const { dropType } = await dispatch(saveDropType(name));
      onCreate?.(dropType.id);
    });

  return (
    <View style={[styles.section, style]}>
      <SectionHeader title="Common types" />
      <View style={styles.chips}>
        {names.map((name) => (
          <Chip
            key={name}
            icon="plus"
            label={name}
            accessibilityLabel={`Add type ${name}`}
            onPress={() => createDropType(name)}
          />
        ))}
      </View>
      <ErrorNotice message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
