import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

const DROP_TYPES_URL = '/settings/drop-types?data=sample';

export const scenes: Scene[] = [
  { name: 'main', url: '/settings?data=sample' },
  { name: 'types', url: DROP_TYPES_URL },
  { name: 'types-empty', url: '/settings/drop-types?data=empty' },
  {
    name: 'type-delete',
    url: '/settings/drop-types?data=extreme',
    prepare: (page) =>
      page
        .getByRole('button', { name: /^Delete / })
        .first()
        .tap(),
  },
  {
    name: 'type-delete-refused',
    url: DROP_TYPES_URL,
    prepare: (page) => tapButtons(page, 'Delete Data'),
  },
  { name: 'templates', url: '/settings/templates?data=sample' },
  { name: 'templates-empty', url: '/settings/templates?data=empty' },
  { name: 'template', url: '/settings/templates/workstation?data=sample' },
];
