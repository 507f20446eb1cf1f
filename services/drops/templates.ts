import { STAGES, type DropType, type Template } from '../models/entities';
import { getSizeLabel, STAGE_LABELS } from '../models/labels';
import { getDropTypeName } from './dropNames';

/** Gives `Double · Data · Rough pull`. */
export function describeTemplate(template: Template, dropTypes: readonly DropType[]): string {
  return [
    getSizeLabel(template.size),
    getDropTypeName(dropTypes, template.dropTypeId),
    ...STAGES.filter((stage) => template.defaultFlags[stage]).map((stage) => STAGE_LABELS[stage]),
  ].join(' · ');
}
