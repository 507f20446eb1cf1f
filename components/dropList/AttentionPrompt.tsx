import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { addReasonToDrops } from '../../contexts/store/dropThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import type { AttentionReason } from '../../services/drops/attentionReasons';
import { describeDrops } from '../../services/drops/cableIds';
import { collectIds } from '../../services/drops/selection';
import type { Drop } from '../../services/models/entities';
import { AttentionReasonChips } from '../drops/AttentionReasonChips';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { createThemedStyles, SPACING } from '../ui/theme';
import { showErrorToast } from '../ui/toast';

interface AttentionPromptProps {
  drops: readonly Drop[];
  onDismiss: () => void;
}

/** Docked below the rows, which stay usable: skipping the reason costs no tap. */
export function AttentionPrompt({ drops, onDismiss }: AttentionPromptProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();

  // Above the search keyboard it would leave no room for the rows.
  useEffect(() => Keyboard.dismiss(), []);

  function addReason(reason: AttentionReason) {
    dispatch(addReasonToDrops(projectId, collectIds(drops), reason))
      .then(onDismiss)
      .catch(showErrorToast);
  }

  return (
    <ScrollView
      style={styles.prompt}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.header}>
        <Icon name="flag" size={18} color="attention" />
        <AppText variant="secondaryStrong" color="attention" numberOfLines={2} style={styles.title}>
          Reason for {describeDrops(drops)}
        </AppText>
        <IconButton icon="close" label="Skip the reason" color="attention" onPress={onDismiss} />
      </View>
      <AttentionReasonChips onSelect={addReason} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: { flexGrow: 0, backgroundColor: colors.attentionContainer },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.md },
  title: { flex: 1 },
}));
