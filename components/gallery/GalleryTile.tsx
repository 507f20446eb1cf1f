import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectPinCount } from '../../contexts/store/mediaSelectors';
import { isPlanKind, MEDIA_KIND_LABELS } from '../../services/media/mediaKinds';
import type { MediaItem, MediaKind } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { Badge } from '../ui/Badge';
import { SPACING } from '../ui/theme';
import { MediaTile } from './MediaTile';

interface GalleryTileProps {
  item: MediaItem;
  /** The gallery's filter, which the viewer's Next and Previous follow. */
  kindFilter: MediaKind | null;
}

export function GalleryTile({ item, kindFilter }: GalleryTileProps) {
  const isPlan = isPlanKind(item.kind);
  const pinCount = useAppSelector((state) => (isPlan ? selectPinCount(state, item) : 0));
  const count = isPlan ? pinCount : item.dropIds.length;
  const countLabel = count > 0 ? formatCount(count, isPlan ? 'pin' : 'drop') : undefined;
  const href = `/projects/${item.projectId}/media/${item.id}`;
  return (
    <MediaTile
      item={item}
      detail={isPlan ? MEDIA_KIND_LABELS[item.kind] : undefined}
      accessibilityHint={countLabel}
      onPress={() => router.navigate(kindFilter ? `${href}?kind=${kindFilter}` : href)}
    >
      {countLabel && (
        <View style={styles.badge}>
          <Badge
            tone={isPlan ? 'primary' : 'neutral'}
            icon={isPlan ? 'map-marker' : 'link-variant'}
            label={countLabel}
          />
        </View>
      )}
    </MediaTile>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
});
