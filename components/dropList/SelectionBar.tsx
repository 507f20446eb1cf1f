import { useState } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProject } from '../../contexts/ProjectContext';
import { setDropFlag } from '../../contexts/store/dropThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import { collectIds, summarizeFlag } from '../../services/drops/selection';
import type { Drop, DropFlag } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { DeleteDropsDialog } from '../drops/DeleteDropsDialog';
import { StageButtons } from '../drops/StageButtons';
import { AppText } from '../ui/AppText';
import type { ColorName } from '../ui/colors';
import { Icon, type IconName } from '../ui/Icon';
import { createThemedStyles, DISABLED_OPACITY, RADIUS, SPACING } from '../ui/theme';
import { showErrorToast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';
import { MoveDropsFlow, type MoveStep } from './MoveDropsFlow';

/** A smaller selection is saved before a busy state could be read. */
const SLOW_SAVE_DROP_COUNT = 500;

const ATTENTION_ICONS = {
  true: 'flag',
  mixed: 'flag-minus-outline',
  false: 'flag-outline',
} as const;
const OVERRIDE_ICONS = {
  true: 'check-circle',
  mixed: 'minus-circle-outline',
  false: 'check-circle-outline',
} as const;

interface SelectionBarProps {
  drops: readonly Drop[];
  onSetAttention: (drops: readonly Drop[], isOn: boolean) => Promise<void>;
  onDeleted: () => void;
}

/** A tap sets a flag on every selected drop, or clears it when all of them have it. */
export function SelectionBar({ drops, onSetAttention, onDeleted }: SelectionBarProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  const { bottom } = useSafeAreaInsets();
  const [moveStep, setMoveStep] = useState<MoveStep | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const disabled = drops.length === 0;
  const subject = formatCount(drops.length, 'drop');
  const title = isSaving ? `Saving ${subject}…` : `Mark ${subject}`;
  const values: Record<DropFlag, boolean | 'mixed'> = {
    roughPulled: summarizeFlag(drops, 'roughPulled'),
    terminated: summarizeFlag(drops, 'terminated'),
    tested: summarizeFlag(drops, 'tested'),
    patched: summarizeFlag(drops, 'patched'),
    attention: summarizeFlag(drops, 'attention'),
    completeOverride: summarizeFlag(drops, 'completeOverride'),
  };

  function toggleFlag(flag: DropFlag) {
    const isOn = values[flag] !== true;
    const commit =
      flag === 'attention'
        ? onSetAttention(drops, isOn)
        : dispatch(setDropFlag(projectId, collectIds(drops), flag, isOn));
    setIsSaving(drops.length >= SLOW_SAVE_DROP_COUNT);
    commit.catch(showErrorToast).finally(() => setIsSaving(false));
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom + SPACING.xs }]}>
      <AppText variant="captionStrong" color="onSurfaceVariant" style={styles.title}>
        {disabled ? 'Tap the drops to mark' : title}
      </AppText>
      <StageButtons values={values} subject={subject} disabled={disabled} onToggle={toggleFlag} />
      <View style={styles.actions}>
        <BarAction
          role="checkbox"
          label="Attention"
          aria-checked={values.attention}
          icon={ATTENTION_ICONS[`${values.attention}`]}
          color={values.attention ? 'attention' : 'onSurface'}
          disabled={disabled}
          onPress={() => toggleFlag('attention')}
        />
        <BarAction
          role="checkbox"
          label="Complete"
          aria-checked={values.completeOverride}
          icon={OVERRIDE_ICONS[`${values.completeOverride}`]}
          color={values.completeOverride ? 'success' : 'onSurface'}
          disabled={disabled}
          onPress={() => toggleFlag('completeOverride')}
        />
        <BarAction
          label="Move"
          icon="swap-horizontal"
          disabled={disabled}
          onPress={() => setMoveStep('menu')}
        />
        <BarAction
          label="Delete"
          icon="trash-can-outline"
          disabled={disabled}
          onPress={() => setIsDeleting(true)}
        />
      </View>
      <MoveDropsFlow drops={drops} step={moveStep} onChangeStep={setMoveStep} />
      {isDeleting && (
        <DeleteDropsDialog
          drops={drops}
          onDeleted={onDeleted}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}

interface BarActionProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  icon: IconName;
  color?: ColorName;
  disabled: boolean;
  onPress: () => void;
}

function BarAction({ icon, color = 'onSurface', ...props }: BarActionProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.action, props.disabled && styles.disabled]}>
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  title: { marginTop: SPACING.md, marginBottom: SPACING.sm },
  actions: { flexDirection: 'row', gap: 6, marginTop: SPACING.xs },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
