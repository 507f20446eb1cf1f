import type { MediaKind } from '../../services/models/entities';
import type { IconName } from '../ui/Icon';

export const KIND_ICONS: Record<MediaKind, IconName> = {
  floorplan: 'floor-plan',
  blueprint: 'ruler-square-compass',
  photo: 'image-outline',
};
