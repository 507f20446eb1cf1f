import { countMedia } from '../backup/summary';
import { sumBy } from '../collections';
import { getDuplicateIds } from '../drops/duplicates';
import type { MediaItem } from '../models/entities';
import { getProjectContents, type ProjectContents, type Records } from '../records/records';
import { formatCount } from '../text/format';
import { listChangeDetails, type ChangeDetails } from './changeDetails';
import { compareDrops, type DropChanges } from './dropChanges';
import { compareIdfs, compareMedia, type MediaChanges } from './otherChanges';
import type { ReplacedNote } from './replacedNotes';
import { sortByDrop } from './sortByDrop';

export interface MergeFigure {
  count: number;
  singular: string;
  plural: string;
}

/** What a user would see change. */
export interface MergeSummary extends ChangeDetails {
  /** Only those above zero. Empty when the file has nothing new. */
  figures: MergeFigure[];
  changeCount: number;
  replacedNotes: ReplacedNote[];
  deletedMediaCount: number;
  newDuplicateCount: number;
  /** The items that the other phones have, and whose files this phone will still lack. */
  missingMediaItems: MediaItem[];
}

function listFigures(drops: DropChanges, media: MediaChanges, details: ChangeDetails) {
  const { photoCount, planCount } = countMedia(media.added);
  const figures: [count: number, singular: string, plural?: string][] = [
    [drops.setCounts.roughPulled, 'rough pulled'],
    [drops.setCounts.terminated, 'terminated'],
    [drops.setCounts.tested, 'tested'],
    [drops.setCounts.patched, 'patched'],
    [drops.setCounts.completeOverride, 'marked complete'],
    [drops.setCounts.attention, 'needs attention', 'need attention'],
    [drops.added.length, 'new drop', 'new drops'],
    [drops.revived.length, 'brought back'],
    [drops.changedNoteCount, 'note', 'notes'],
    [photoCount, 'photo', 'photos'],
    [planCount, 'plan', 'plans'],
    [media.linkCount, 'photo link', 'photo links'],
    [drops.edited.length, 'drop edited', 'drops edited'],
    [drops.redatedCount, 'stage date', 'stage dates'],
    [details.otherChanges.length, 'other change', 'other changes'],
    [drops.cleared.length, 'cleared'],
    [details.deletions.length, 'deleted'],
  ];
  return figures
    .filter(([count]) => count > 0)
    .map(([count, singular, plural = singular]) => ({ count, singular, plural }));
}

function countNewDuplicates(previous: ProjectContents, next: ProjectContents): number {
  const previousIds = getDuplicateIds(previous.drops);
  return [...getDuplicateIds(next.drops)].filter((id) => !previousIds.has(id)).length;
}

export function summarizeMerge(previous: Records, next: Records, projectId: string): MergeSummary {
  const previousContents = getProjectContents(previous, projectId);
  const nextContents = getProjectContents(next, projectId);
  const drops = compareDrops(previousContents, nextContents);
  const media = compareMedia(previousContents, nextContents);
  const idfs = compareIdfs(previousContents, nextContents);
  const details = listChangeDetails({ previous, next, projectId }, { drops, media, idfs });
  const figures = listFigures(drops, media, details);
  return {
    ...details,
    figures,
    changeCount: sumBy(figures, ({ count }) => count),
    replacedNotes: sortByDrop(drops.replacedNotes),
    deletedMediaCount: media.deleted.length,
    newDuplicateCount: countNewDuplicates(previousContents, nextContents),
    missingMediaItems: nextContents.tombstones.flatMap((item) =>
      item.collection === 'mediaItems' && item.deletedAt === null ? item.record : [],
    ),
  };
}

/** Gives `38 terminated, 12 tested, 4 new drops, 6 photos, 1 deleted`. */
export function describeMerge({ figures }: MergeSummary): string {
  return figures
    .map(({ count, singular, plural }) => formatCount(count, singular, plural))
    .join(', ');
}
