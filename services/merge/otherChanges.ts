import { sortIdfs } from '../drops/breakdown';
import type { PreviewItem } from '../drops/previewItem';
import { getKindNoun, getMediaTitle } from '../media/mediaKinds';
import type { Idf, MediaItem, Project } from '../models/entities';
import { listIdfMembers } from '../records/fieldVersions';
import { indexById, type ProjectContents } from '../records/records';
import { diffRecords } from './diffRecords';

export interface MediaChanges {
  added: MediaItem[];
  deleted: MediaItem[];
  edits: PreviewItem[];
  /** Links made or removed on items that the phone had, to drops that stay. */
  linkCount: number;
}

export interface IdfChanges {
  deleted: Idf[];
  edits: PreviewItem[];
}

export function compareProjects(previous: Project, next: Project): PreviewItem[] {
  const edits: PreviewItem[] = [];
  if (next.name !== previous.name) {
    edits.push({ subject: 'Project name', detail: `${previous.name} → ${next.name}` });
  }
  if (next.client !== previous.client) {
    const detail = `${previous.client ?? 'None'} → ${next.client ?? 'None'}`;
    edits.push({ subject: 'Client', detail });
  }
  return edits;
}

export function compareMedia(previous: ProjectContents, next: ProjectContents): MediaChanges {
  const { put, remove } = diffRecords(previous.mediaItems, next.mediaItems);
  const changes: MediaChanges = { added: [], deleted: [...remove], edits: [], linkCount: 0 };
  const previousItems = indexById(previous.mediaItems);
  const nextDrops = indexById(next.drops);
  for (const item of put) {
    const previousItem = previousItems.get(item.id);
    if (!previousItem) {
      changes.added.push(item);
      continue;
    }
    const subject = getMediaTitle(previousItem);
    if (item.caption !== previousItem.caption) {
      const detail = item.caption ? `New caption: ${item.caption}` : 'Caption removed';
      changes.edits.push({ subject, detail });
    }
    if (item.kind !== previousItem.kind) {
      changes.edits.push({ subject, detail: `Now a ${getKindNoun(item.kind)}` });
    }
    changes.linkCount += [...previousItem.dropIds, ...item.dropIds].filter(
      (id) => nextDrops.has(id) && previousItem.dropIds.includes(id) !== item.dropIds.includes(id),
    ).length;
  }
  return changes;
}

/** `sources` are the IDFs that the phone showed for the members of `idf`. */
function describeIdfChange(idf: Idf, sources: readonly Idf[]): string | null {
  const [source, secondSource] = sources;
  if (!source) return idf.deletedAt ? 'Deleted IDF comes back, because it has drops' : 'New IDF';
  if (secondSource) {
    return `${sources.map(({ name }) => name).join(' and ')} now have one name, and become one IDF`;
  }
  return source.name === idf.name ? null : `IDF renamed from ${source.name}`;
}

export function compareIdfs(previous: ProjectContents, next: ProjectContents): IdfChanges {
  const previousIdfs = sortIdfs(previous.idfs);
  const shownIdfs = new Map(
    previousIdfs.flatMap((idf) => listIdfMembers(idf).map(({ id }) => [id, idf] as const)),
  );
  const edits: PreviewItem[] = [];
  const retainedIdfs = new Set<Idf>();
  for (const idf of sortIdfs(next.idfs)) {
    const sources = new Set(listIdfMembers(idf).flatMap(({ id }) => shownIdfs.get(id) ?? []));
    const detail = describeIdfChange(idf, [...sources]);
    if (detail) edits.push({ subject: idf.name, detail });
    sources.forEach((source) => retainedIdfs.add(source));
  }
  const nextOrder = [...retainedIdfs];
  if (
    previousIdfs
      .filter((idf) => retainedIdfs.has(idf))
      .some((idf, index) => idf !== nextOrder[index])
  ) {
    edits.push({ subject: 'IDFs', detail: 'New order' });
  }
  return { deleted: previousIdfs.filter((idf) => !retainedIdfs.has(idf)), edits };
}
