import type { Template } from '../../services/models/entities';
import { templateInputSchema, validateInput } from '../../services/models/schemas';
import { assertUniqueName } from '../../services/models/uniqueName';
import { requireById } from '../../services/records/records';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';

export type TemplateInput = Omit<Template, 'id'>;

/** Creates a template, or replaces the one with `templateId`. */
export function saveTemplate(input: TemplateInput, templateId?: string): AppThunk<Edit> {
  return commitEdit((records, { generateId }) => {
    const id = templateId
      ? requireById(records.templates, templateId, 'template').id
      : generateId();
    const template = { id, ...validateInput(templateInputSchema, input) };
    assertUniqueName(records.templates, template, 'a template');
    if (template.dropTypeId !== null) requireById(records.dropTypes, template.dropTypeId, 'type');
    return { changeSet: { templates: { put: [template] } } };
  });
}

export function deleteTemplate(templateId: string): AppThunk<Edit> {
  return commitEdit((records) => ({
    changeSet: { templates: { remove: [requireById(records.templates, templateId, 'template')] } },
  }));
}
