import { isComplete } from '../drops/completion';
import { STAGES, type Drop, type Pin } from '../models/entities';
import type { Point, Size } from './zoom';

export const PIN_STATUSES = ['notStarted', 'inProgress', 'complete', 'attention'] as const;
export type PinStatus = (typeof PIN_STATUSES)[number];

export const PIN_STATUS_LABELS: Record<PinStatus, string> = {
  notStarted: 'Not started',
  inProgress: 'In progress',
  complete: 'Complete',
  attention: 'Attention',
};

/** In dp. A tap this close to a pin selects it. */
const PIN_HIT_RADIUS = 32;

export type PinnedDrop = Drop & { pin: Pin };

/** Attention wins, because a complete drop can still need it. */
export function getPinStatus(drop: Drop): PinStatus {
  if (drop.attention) return 'attention';
  if (isComplete(drop)) return 'complete';
  return STAGES.some((stage) => drop[stage]) ? 'inProgress' : 'notStarted';
}

export function listPinnedDrops(drops: readonly Drop[], mediaId: string): PinnedDrop[] {
  return drops.filter((drop): drop is PinnedDrop => drop.pin?.mediaId === mediaId);
}

export function countPinsByPlan(drops: readonly Drop[]): Map<string, number> {
  const pinCounts = new Map<string, number>();
  for (const { pin } of drops) {
    if (pin) pinCounts.set(pin.mediaId, (pinCounts.get(pin.mediaId) ?? 0) + 1);
  }
  return pinCounts;
}

export function isOnImage({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** The nearest pin within `PIN_HIT_RADIUS` of `imagePoint`, on a plan shown at `displayedSize`. */
export function findNearestPin(
  drops: readonly PinnedDrop[],
  imagePoint: Point,
  displayedSize: Size,
): PinnedDrop | undefined {
  let nearestDrop: PinnedDrop | undefined;
  let nearestDistance = PIN_HIT_RADIUS;
  for (const drop of drops) {
    const distance = Math.hypot(
      (drop.pin.x - imagePoint.x) * displayedSize.width,
      (drop.pin.y - imagePoint.y) * displayedSize.height,
    );
    if (distance <= nearestDistance) {
      nearestDrop = drop;
      nearestDistance = distance;
    }
  }
  return nearestDrop;
}
