import { StyleSheet, View } from 'react-native';

import {
  selectDropDescription,
  selectHasPhoto,
  selectIsDuplicate,
} from '../../contexts/store/dropSelectors';
import { useAppSelector } from '../../contexts/store/hooks';
import { formatCableIds } from '../../services/drops/cableIds';
import { isComplete } from '../../services/drops/completion';
import type { Drop } from '../../services/models/entities';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { SPACING } from '../ui/theme';

/** The characters that fit on one line at 320 dp. */
const MAX_LINE_LENGTH = 26;

/** Splits after each separator, so that a long label wraps between IDs and not at a hyphen. */
function splitLongLabel(label: string): string[] {
  return label.length > MAX_LINE_LENGTH ? label.split(/(?<= [·–]) /) : [label];
}

function useDropDetails(drop: Drop) {
  const description = useAppSelector((state) => selectDropDescription(state, drop));
  const isDuplicate = useAppSelector((state) => selectIsDuplicate(state, drop));
  const hasPhoto = useAppSelector((state) => selectHasPhoto(state, drop));
  const completionLabel = drop.completeOverride ? 'Marked complete' : 'Complete';
  return { description, isDuplicate, hasPhoto, completionLabel };
}

/** What the heading shows after the cable IDs, as the hint of a control that contains it. */
export function useDropHint(drop: Drop): string {
  const { description, isDuplicate, hasPhoto, completionLabel } = useDropDetails(drop);
  return [
    description,
    isDuplicate && 'Duplicate',
    drop.attention && 'Needs attention',
    isComplete(drop) && completionLabel,
    drop.notes && 'Has notes',
    hasPhoto && 'Has photos',
  ]
    .filter(Boolean)
    .join('. ');
}

/** The cable IDs, "Type · IDF · Location", badges and markers. It is not a control. */
export function DropHeading({ drop }: { drop: Drop }) {
  const { description, isDuplicate, hasPhoto, completionLabel } = useDropDetails(drop);
  // Beside another badge it would wrap, and the last stage tap would move the row's buttons.
  const showsCompletion =
    drop.completeOverride || (isComplete(drop) && !isDuplicate && !drop.attention);
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <View style={styles.cableIds}>
          {splitLongLabel(formatCableIds(drop.cableIds)).map((part, index) => (
            <AppText key={index} variant="cableId" style={styles.cableId}>
              {part}
            </AppText>
          ))}
        </View>
        {isDuplicate && <Badge tone="error" icon="content-duplicate" label="Duplicate" />}
        {drop.attention && <Badge tone="attention" icon="flag" label="Attention" />}
        {showsCompletion && <Badge tone="success" icon="check-bold" label={completionLabel} />}
      </View>
      <View style={styles.descriptionLine}>
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.description}>
          {description}
        </AppText>
        {drop.notes !== '' && <Icon name="note-text-outline" size={16} />}
        {hasPhoto && <Icon name="camera-outline" size={16} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  cableIds: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
  },
  cableId: { maxWidth: '100%' },
  descriptionLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  description: { flexShrink: 1 },
});
