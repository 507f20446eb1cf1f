import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider, Card as PaperCard } from 'react-native-paper';

import { createThemedStyles, RADIUS, SPACING } from './theme';

type CardProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

/** A bordered surface without padding. `style` applies to its content. */
export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={styles.card}>
      <View style={[styles.content, style]}>{children}</View>
    </PaperCard>
  );
}

/** A card of rows with a rule between them. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** The navy card of headline numbers. Text on it uses the `onSummarySurface` colors. */
export function SummaryCard({ children, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.summary, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: { borderRadius: RADIUS.card - 1, overflow: 'hidden' },
  divider: { marginHorizontal: SPACING.lg },
  summary: {
    borderRadius: RADIUS.summary,
    padding: SPACING.lg,
    backgroundColor: colors.summarySurface,
  },
}));
