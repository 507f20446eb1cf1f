import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card as PaperCard, Divider } from 'react-native-paper';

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

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: { borderRadius: RADIUS.card - 1, overflow: 'hidden' },
  divider: { marginHorizontal: SPACING.lg },
}));
