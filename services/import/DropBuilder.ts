import { sumBy } from '../collections';
import { getNextSortOrder } from '../drops/breakdown';
import { buildPreviewItem, type PreviewItem } from '../drops/previewItem';
import { STAGES, type Drop, type DropType, type Idf } from '../models/entities';
import { buildDrop, buildIdf, type EditContext } from '../models/factories';
import { STAGE_LABELS } from '../models/labels';
import { getProjectContents, type Records } from '../records/records';
import { indexByName, normalizeName } from '../text/names';
import type { ImportedDrop } from './importPlan';
import { formatNames, type NamedDrop } from './namedDrops';

export interface NewRecords {
  dropItems: PreviewItem[];
  cableCount: number;
  idfCount: number;
  dropTypeCount: number;
}

function describeNewDrop(namedDrop: NamedDrop): PreviewItem {
  const { drop } = namedDrop;
  const description = [formatNames(namedDrop), drop.location].filter(Boolean).join(' · ');
  const stages = STAGES.filter((stage) => drop[stage]).map((stage) => STAGE_LABELS[stage]);
  return buildPreviewItem(drop, `${description}\n${stages.join(', ')}`.trim());
}

/** Builds one project's new drops, and the IDFs and types that their names need. */
export class DropBuilder {
  readonly newDrops: Drop[] = [];
  private readonly dropItems: PreviewItem[] = [];
  private readonly newIdfs: Idf[] = [];
  private readonly newDropTypes: DropType[] = [];
  private readonly idfsByName: Map<string, Idf>;
  private readonly dropTypesByName: Map<string, DropType>;
  private readonly firstSortOrder: number;

  constructor(
    records: Records,
    private readonly projectId: string,
    private readonly context: EditContext,
  ) {
    const { idfs } = getProjectContents(records, projectId);
    this.idfsByName = indexByName(idfs);
    this.dropTypesByName = indexByName(records.dropTypes);
    this.firstSortOrder = getNextSortOrder(idfs);
  }

  private resolveIdf(name: string | null): Idf | null {
    if (name === null) return null;
    let idf = this.idfsByName.get(normalizeName(name));
    if (!idf) {
      const sortOrder = this.firstSortOrder + this.newIdfs.length;
      idf = buildIdf({ projectId: this.projectId, name, sortOrder }, this.context);
      this.idfsByName.set(normalizeName(name), idf);
      this.newIdfs.push(idf);
    }
    return idf;
  }

  private resolveDropType(name: string | null): DropType | null {
    if (name === null) return null;
    let dropType = this.dropTypesByName.get(normalizeName(name));
    if (!dropType) {
      dropType = { id: this.context.generateId(), name };
      this.dropTypesByName.set(normalizeName(name), dropType);
      this.newDropTypes.push(dropType);
    }
    return dropType;
  }

  addDrop(importedDrop: ImportedDrop): void {
    const idf = this.resolveIdf(importedDrop.idfName);
    const dropType = this.resolveDropType(importedDrop.dropTypeName);
    const values = {
      projectId: this.projectId,
      idfId: idf?.id ?? null,
      dropTypeId: dropType?.id ?? null,
      cableIds: importedDrop.cableIds,
      location: importedDrop.location,
      notes: importedDrop.notes,
      roughPulled: importedDrop.roughPulled,
      terminated: importedDrop.terminated,
      tested: importedDrop.tested,
      patched: importedDrop.patched,
      completeOverride: importedDrop.completeOverride,
      attention: importedDrop.attention,
    };
    const drop = buildDrop(values, this.context);
    this.newDrops.push(drop);
    this.dropItems.push(
      describeNewDrop({ drop, idfName: idf?.name ?? null, dropTypeName: dropType?.name ?? null }),
    );
  }

  describeNewRecords(): NewRecords {
    return {
      dropItems: this.dropItems,
      cableCount: sumBy(this.newDrops, ({ size }) => size),
      idfCount: this.newIdfs.length,
      dropTypeCount: this.newDropTypes.length,
    };
  }

  buildChangeSet(updatedDrops: readonly Drop[]) {
    return {
      drops: { put: [...updatedDrops, ...this.newDrops] },
      idfs: { put: this.newIdfs },
      dropTypes: { put: this.newDropTypes },
    };
  }
}
