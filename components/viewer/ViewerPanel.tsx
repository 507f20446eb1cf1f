import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { CompactTextScale } from '../ui/AppText';
import { useBottomInset } from '../ui/Screen';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../ui/theme';

/** Three rows. Every panel is at least this high, so that the image stays put between them. */
const PANEL_HEIGHT = 3 * TOUCH_TARGET_SIZE + 2 * SPACING.md;

interface ViewerPanelProps {
  /** A taller panel then covers the edge of the image instead of moving it. */
  overlapsImage?: boolean;
}

/** The card below the image. Its text size is limited, so that it leaves the image in view. */
export function ViewerPanel({ overlapsImage, children }: PropsWithChildren<ViewerPanelProps>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const minHeight = PANEL_HEIGHT + bottomInset;
  return (
    <>
      {overlapsImage && <View style={{ height: minHeight }} />}
      <View
        style={[
          styles.panel,
          overlapsImage && styles.overlapping,
          { minHeight, paddingBottom: bottomInset },
        ]}
      >
        <CompactTextScale>{children}</CompactTextScale>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.summary,
    borderTopRightRadius: RADIUS.summary,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  overlapping: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
