import type { DropType } from '../models/entities';
import { findByName } from '../text/names';

const COMMON_DROP_TYPE_NAMES = [
  'Data',
  'Voice',
  'Access point',
  'Camera',
  'Card reader',
  'Speaker',
];

/** The common type names that are not among `dropTypes` yet. */
export function listSuggestedTypeNames(dropTypes: readonly DropType[]): string[] {
  return COMMON_DROP_TYPE_NAMES.filter((name) => !findByName(dropTypes, name));
}
