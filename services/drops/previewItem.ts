import type { Drop } from '../models/entities';
import { formatCableIds } from './cableIds';

/** One line of the preview of an import or a merge, in the user's words. */
export interface PreviewItem {
  /** One or more cable IDs, or the name of what changes. */
  subject: string;
  detail: string;
}

export function buildPreviewItem(
  { cableIds }: Pick<Drop, 'cableIds'>,
  detail: string,
): PreviewItem {
  return { subject: formatCableIds(cableIds), detail };
}
