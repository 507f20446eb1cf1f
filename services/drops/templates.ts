import { STAGES, type DropType, type Template } from '../models/entities';
import { getSizeLabel, NO_TYPE_LABEL, STAGE_LABELS } from '../models/labels';
import { findById } from '../records/records';

/** Gives `Double · Data · Rough pull`. */
export function describeTemplate(template: Template, dropTypes: readonly DropType[]): string {
  return [
    getSizeLabel(template.size),
    findById(dropTypes, template.dropTypeId)?.name ?? NO_TYPE_LABEL,
    ...STAGES.filter((stage) => template.defaultFlags[stage]).map((stage) => STAGE_LABELS[stage]),
  ].join(' · ');
}
