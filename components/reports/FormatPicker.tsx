import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { ChoiceMark } from '../ui/ChoiceRow';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { createThemedStyles, DISABLED_OPACITY, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export type ProjectFormat = 'pdf' | 'workbook' | 'labels';

const FORMATS: { format: ProjectFormat; icon: IconName; title: string; description: string }[] = [
  {
    format: 'pdf',
    icon: 'file-document-outline',
    title: 'PDF report',
    description: 'Progress, open issues and every drop',
  },
  {
    format: 'workbook',
    icon: 'microsoft-excel',
    title: 'Excel workbook',
    description: 'Drops, summary and IDF breakdown',
  },
  {
    format: 'labels',
    icon: 'label-outline',
    title: 'Label list',
    description: 'One row per cable, for a label printer',
  },
];

interface FormatPickerProps {
  value: ProjectFormat;
  onChange: (format: ProjectFormat) => void;
  disabled: boolean;
}

export function FormatPicker({ value, onChange, disabled }: FormatPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Format" style={styles.group}>
      {FORMATS.map(({ format, icon, title, description }) => {
        const isChecked = format === value;
        return (
          <Touchable
            key={format}
            role="radio"
            label={title}
            accessibilityHint={description}
            aria-checked={isChecked}
            disabled={disabled}
            onPress={() => onChange(format)}
            style={[styles.card, isChecked ? styles.checked : disabled && styles.disabled]}
          >
            <IconTile icon={icon} />
            <View style={styles.text}>
              <AppText variant="cardTitle">{title}</AppText>
              <AppText variant="secondary" color="onSurfaceVariant">
                {description}
              </AppText>
            </View>
            <ChoiceMark role="radio" checked={isChecked} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md + 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  checked: { padding: SPACING.md, borderWidth: 2, borderColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1, marginLeft: SPACING.md, marginRight: SPACING.xs },
}));
