import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { groupBy } from '../../services/collections';
import { sortByCableId } from '../../services/drops/cableIds';
import { getPinStatus, PIN_STATUS_LABELS, PIN_STATUSES } from '../../services/media/pins';
import type { Drop } from '../../services/models/entities';
import { formatNumber } from '../../services/text/format';
import { UndoLine } from '../drops/UndoLine';
import { AppButton, ButtonRow } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { SPACING } from '../ui/theme';
import { DropPicker } from '../viewer/DropPicker';
import { PagerControls } from '../viewer/PagerControls';
import type { Pager } from '../viewer/usePager';
import { ViewerPanel } from '../viewer/ViewerPanel';
import { PinMarker } from './PinMarker';

const NO_PINS = {
  title: 'No pins yet',
  message: 'Pin drops on this plan to see progress room by room.',
};

interface PlanSummaryProps {
  pinnedDrops: readonly Drop[];
  pager: Pager;
  onPlacePins: () => void;
  onShowPin: (dropId: string) => void;
}

/** The panel while no pin is selected: the legend with counts, and the plan's main actions. */
export function PlanSummary({ pinnedDrops, pager, onPlacePins, onShowPin }: PlanSummaryProps) {
  const { archived } = useProject();
  const [isSearching, setIsSearching] = useState(false);
  const dropsByStatus = groupBy(pinnedDrops, getPinStatus);
  const hasPins = pinnedDrops.length > 0;

  return (
    <ViewerPanel>
      {hasPins ? (
        <View style={styles.legend}>
          {PIN_STATUSES.map((status) => {
            const count = formatNumber(dropsByStatus.get(status)?.length ?? 0);
            return (
              <View key={status} accessible style={styles.legendEntry}>
                <View style={styles.legendCount}>
                  <PinMarker status={status} size={24} />
                  <AppText variant="cardTitle">{count}</AppText>
                </View>
                <AppText variant="label" color="onSurfaceVariant">
                  {PIN_STATUS_LABELS[status]}
                </AppText>
              </View>
            );
          })}
        </View>
      ) : (
        <View style={styles.introduction}>
          <AppText variant="cardTitle">{NO_PINS.title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {NO_PINS.message}
          </AppText>
        </View>
      )}
      <ButtonRow style={styles.actions}>
        {hasPins && (
          <AppButton
            compact
            variant="outlined"
            icon="magnify"
            label="Find a pin"
            style={styles.action}
            onPress={() => setIsSearching(true)}
          />
        )}
        <AppButton
          compact
          icon="map-marker-plus-outline"
          label="Place pins"
          disabled={archived}
          style={styles.action}
          onPress={onPlacePins}
        />
      </ButtonRow>
      <UndoLine>
        <View style={styles.pager}>
          <PagerControls pager={pager} />
        </View>
      </UndoLine>
      {isSearching && (
        <BottomSheet title="Find a pin" layout="fill" onDismiss={() => setIsSearching(false)}>
          <DropPicker
            drops={sortByCableId(pinnedDrops)}
            emptyState={NO_PINS}
            onSelect={(drop) => onShowPin(drop.id)}
          />
        </BottomSheet>
      )}
    </ViewerPanel>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', padding: SPACING.sm, paddingTop: SPACING.xs },
  legendEntry: { flex: 1, alignItems: 'center', gap: 2 },
  legendCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  introduction: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  actions: { paddingHorizontal: SPACING.lg },
  action: { flex: 1 },
  pager: { flex: 1, marginHorizontal: -SPACING.md },
});
