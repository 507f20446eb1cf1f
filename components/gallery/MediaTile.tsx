import type { PropsWithChildren } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { getMediaTitle } from '../../services/media/mediaKinds';
import type { MediaItem } from '../../services/models/entities';
import { formatDay } from '../../services/text/dates';
import { capitalize } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaTileProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'accessibilityHint'
> {
  item: MediaItem;
  /** The second line. Defaults to when the item was added. */
  detail?: string;
  onPress: () => void;
}

/** `children` lie over the thumbnail. */
export function MediaTile({ item, detail, children, ...props }: PropsWithChildren<MediaTileProps>) {
  const addedDay = formatDay(item.createdAt, useServices().clock.now());
  const spokenDetail = detail ?? `Added ${addedDay}`;
  const title = getMediaTitle(item);
  return (
    <Touchable {...props} label={`${title}, ${spokenDetail}`} style={styles.tile}>
      <MediaThumbnail item={item} style={styles.thumbnail} />
      <AppText variant="captionStrong" numberOfLines={2} style={styles.text}>
        {title}
      </AppText>
      <AppText variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.text}>
        {detail ?? capitalize(addedDay)}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: SPACING.sm, borderRadius: RADIUS.control },
  thumbnail: { marginBottom: SPACING.xs },
  text: { paddingHorizontal: 2 },
});
