import type { Stage } from '../../services/models/entities';
import type { IconName } from '../ui/Icon';

export const STAGE_ICONS: Record<Stage, IconName> = {
  roughPulled: 'cable-data',
  terminated: 'ethernet',
  tested: 'gauge',
  patched: 'lan-connect',
};
