import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { getMediaTitle } from '../../services/media/mediaKinds';
import type { MediaItem } from '../../services/models/entities';
import { formatDayAndTime } from '../../services/text/dates';
import { MediaThumbnail } from '../gallery/MediaThumbnail';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface LinkedPhotoRowProps {
  item: MediaItem;
  onOpen: () => void;
  /** Absent in a read-only project. */
  onUnlink?: () => void;
}

export function LinkedPhotoRow({ item, onOpen, onUnlink }: LinkedPhotoRowProps) {
  const title = getMediaTitle(item);
  const addedText = `Added ${formatDayAndTime(item.createdAt, useServices().clock.now())}`;
  return (
    <View style={styles.row}>
      <Touchable
        label={`Open ${title}`}
        accessibilityHint={addedText}
        onPress={onOpen}
        style={styles.link}
      >
        <MediaThumbnail item={item} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText numberOfLines={2}>{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {addedText}
          </AppText>
        </View>
      </Touchable>
      {onUnlink && (
        <IconButton
          icon="link-variant-off"
          color="onSurfaceVariant"
          label={`Unlink ${title}`}
          onPress={onUnlink}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  thumbnail: { width: 76 },
  text: { flex: 1, gap: 2 },
});
