import { formatCableIds, sortByCableId } from '../drops/cableIds';
import { formatDropDetails, getDropTypeName, getIdfName } from '../drops/dropNames';
import { buildPreviewItem, type PreviewItem } from '../drops/previewItem';
import { MEDIA_KIND_LABELS } from '../media/mediaKinds';
import type { Drop, DropFlag } from '../models/entities';
import { STAGE_LABELS } from '../models/labels';
import { getProjectContents, requireById, type Records } from '../records/records';
import type { DetailField, DropChanges } from './dropChanges';
import { compareProjects, type IdfChanges, type MediaChanges } from './otherChanges';
import { sortByDrop } from './sortByDrop';

/** The changes that the preview lists one by one. */
export interface ChangeDetails {
  deletions: PreviewItem[];
  clearedFlags: PreviewItem[];
  revivedDrops: PreviewItem[];
  editedDrops: PreviewItem[];
  otherChanges: PreviewItem[];
}

const DETAIL_LABELS: Record<Exclude<DetailField, 'pin'>, string> = {
  cableIds: 'Cable IDs',
  idfId: 'IDF',
  dropTypeId: 'Type',
  location: 'Location',
};

function describeValues(records: Records, drop: Drop): typeof DETAIL_LABELS {
  const { idfs } = getProjectContents(records, drop.projectId);
  return {
    cableIds: formatCableIds(drop.cableIds),
    idfId: getIdfName(idfs, drop.idfId),
    dropTypeId: getDropTypeName(records.dropTypes, drop.dropTypeId),
    location: drop.location || 'No location',
  };
}

function listDrops(records: Records, drops: readonly Drop[]): PreviewItem[] {
  return sortByCableId(drops).map((drop) =>
    buildPreviewItem(drop, formatDropDetails(records, drop)),
  );
}

function describeClearedFlag(flag: DropFlag): string {
  if (flag === 'attention') return 'No longer needs attention';
  if (flag === 'completeOverride') return 'No longer marked complete';
  return `${STAGE_LABELS[flag]} cleared`;
}

function describePinChange(previous: Drop, drop: Drop): string {
  if (!drop.pin) return 'Pin removed';
  return previous.pin ? 'Pin moved' : 'Pinned on a plan';
}

export function listChangeDetails(
  { previous, next, projectId }: { previous: Records; next: Records; projectId: string },
  { drops, media, idfs }: { drops: DropChanges; media: MediaChanges; idfs: IdfChanges },
): ChangeDetails {
  const getProject = (records: Records) => requireById(records.projects, projectId, 'project');
  return {
    deletions: [
      ...idfs.deleted.map(({ name }) => ({ subject: name, detail: 'IDF' })),
      ...media.deleted.map((item) => ({
        subject: MEDIA_KIND_LABELS[item.kind],
        detail: item.caption || 'No caption',
      })),
      ...listDrops(previous, drops.deleted),
    ],
    clearedFlags: sortByDrop(drops.cleared).map(({ drop, flags }) =>
      buildPreviewItem(drop, flags.map(describeClearedFlag).join(' · ')),
    ),
    revivedDrops: listDrops(next, drops.revived),
    editedDrops: sortByDrop(drops.edited).map((edit) => {
      const previousValues = describeValues(previous, edit.previous);
      const values = describeValues(next, edit.drop);
      const lines = edit.fields.map((field) =>
        field === 'pin'
          ? describePinChange(edit.previous, edit.drop)
          : `${DETAIL_LABELS[field]}: ${previousValues[field]} → ${values[field]}`,
      );
      return { subject: values.cableIds, detail: lines.join('\n') };
    }),
    otherChanges: [
      ...compareProjects(getProject(previous), getProject(next)),
      ...idfs.edits,
      ...media.edits,
    ],
  };
}
