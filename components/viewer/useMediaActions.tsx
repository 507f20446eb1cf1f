import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../contexts/store/hooks';
import { setMediaCaption } from '../../contexts/store/mediaThunks';
import { getKindNoun, getMediaTitle, MEDIA_KIND_LABELS } from '../../services/media/mediaKinds';
import { shareMediaItem } from '../../services/media/shareMediaItem';
import type { MediaItem } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { KIND_ICONS } from '../gallery/kindIcons';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { TextEntrySheet } from '../ui/TextEntrySheet';
import { showErrorToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { DeleteMediaDialog } from './DeleteMediaDialog';
import { LinkDropsSheet } from './LinkDropsSheet';
import { MediaKindSheet } from './MediaKindSheet';

type OverlayName = 'menu' | 'caption' | 'kind' | 'links' | 'delete';

export type MediaActions = ReturnType<typeof useMediaActions>;

/** The actions that photos and plans share. Render `overlay`. */
export function useMediaActions(item: MediaItem) {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { archived } = useProject();
  const { runAction } = useAsyncAction();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const closeOverlay = () => setOverlayName(null);

  const shareItem = () => runAction(() => shareMediaItem(services, item).catch(showErrorToast));

  const getOverlayItemProps = (name: OverlayName) => ({
    disabled: archived,
    onPress: () => setOverlayName(name),
  });
  const linkCount = item.dropIds.length;
  const menuItems: MenuItem[] = [
    { icon: 'pencil-outline', title: 'Edit caption', ...getOverlayItemProps('caption') },
    {
      icon: 'link-variant',
      title: 'Link drops',
      description: linkCount > 0 ? formatCount(linkCount, 'linked drop') : undefined,
      ...getOverlayItemProps('links'),
    },
    {
      icon: KIND_ICONS[item.kind],
      title: 'Change kind',
      description: MEDIA_KIND_LABELS[item.kind],
      ...getOverlayItemProps('kind'),
    },
    { icon: 'share-variant-outline', title: 'Share', onPress: shareItem },
    {
      icon: 'trash-can-outline',
      title: `Delete ${getKindNoun(item.kind)}`,
      destructive: true,
      ...getOverlayItemProps('delete'),
    },
  ];

  const overlay = (
    <>
      {overlayName === 'menu' && (
        <MenuSheet title={getMediaTitle(item)} items={menuItems} onDismiss={closeOverlay} />
      )}
      {overlayName === 'caption' && (
        <TextEntrySheet
          title="Edit caption"
          label="Caption"
          initialValue={item.caption}
          autoCapitalize="sentences"
          submitLabel="Save"
          onSubmit={(caption) => dispatch(setMediaCaption(item, caption))}
          onDismiss={closeOverlay}
        />
      )}
      {overlayName === 'kind' && <MediaKindSheet item={item} onDismiss={closeOverlay} />}
      {overlayName === 'links' && <LinkDropsSheet item={item} onDismiss={closeOverlay} />}
      {overlayName === 'delete' && <DeleteMediaDialog item={item} onDismiss={closeOverlay} />}
    </>
  );

  return { openOverlay: (name: OverlayName) => setOverlayName(name), shareItem, overlay };
}
