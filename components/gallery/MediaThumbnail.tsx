import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { getMediaUri } from '../../services/media/mediaFiles';
import { isPlanKind } from '../../services/media/mediaKinds';
import type { MediaItem } from '../../services/models/entities';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { createThemedStyles, RADIUS, SPACING } from '../ui/theme';
import { PLAN_COLORS } from './planColors';

interface MediaThumbnailProps {
  item: MediaItem;
  /** Sets the size. The thumbnail is square. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the control around it has the label. A missing file shows a placeholder. */
export function MediaThumbnail({ item, style }: MediaThumbnailProps) {
  const styles = useStyles();
  const uri = getMediaUri(useServices().fileSystem, item.thumbnailPath);
  // Holds a URI, not a flag, because a recycled grid cell keeps its state.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <>
          <Icon name="image-off-outline" />
          <AppText variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={1}>
            File missing
          </AppText>
        </>
      ) : (
        <Image
          testID="thumbnail"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          accessibilityLabel=""
          onError={() => setFailedUri(uri)}
          style={[StyleSheet.absoluteFill, isPlanKind(item.kind) && styles.paper]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  paper: { backgroundColor: PLAN_COLORS.surface },
}));
