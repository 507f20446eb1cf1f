import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectDropDescription } from '../../contexts/store/dropSelectors';
import { useAppSelector } from '../../contexts/store/hooks';
import { formatCableIds } from '../../services/drops/cableIds';
import type { Drop } from '../../services/models/entities';
import { UndoLine } from '../drops/UndoLine';
import { ButtonRow } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { SPACING } from '../ui/theme';
import { ViewerPanel } from '../viewer/ViewerPanel';

interface PinPromptProps {
  /** The drop that the next tap pins. Without one, nothing is left to pin. */
  drop: Drop | undefined;
  hint: string;
}

/** The panel while a tap on the plan places a pin. `children` are its buttons. */
export function PinPrompt({ drop, hint, children }: PropsWithChildren<PinPromptProps>) {
  const description = useAppSelector((state) => drop && selectDropDescription(state, drop));
  return (
    <ViewerPanel>
      <View accessible aria-live="polite" style={styles.heading}>
        <IconTile
          icon={drop ? 'map-marker-plus-outline' : 'check-bold'}
          tone={drop ? 'primary' : 'success'}
        />
        <View style={styles.text}>
          <AppText variant={drop ? 'cableId' : 'cardTitle'}>
            {drop ? formatCableIds(drop.cableIds) : 'Nothing left to pin'}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
            {description ?? 'Choose other drops, or finish.'}
          </AppText>
        </View>
      </View>
      <ButtonRow style={styles.actions}>{children}</ButtonRow>
      <UndoLine>
        <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={2} style={styles.text}>
          {hint}
        </AppText>
      </UndoLine>
    </ViewerPanel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
  actions: { paddingHorizontal: SPACING.lg },
});
