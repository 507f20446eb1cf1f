import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

const SAMPLE_URL = '/projects/northgate/idfs?data=sample';

export const scenes: Scene[] = [
  { name: 'list', url: SAMPLE_URL },
  { name: 'empty', url: '/projects/emptyProject/idfs?data=extreme' },
  { name: 'extreme', url: '/projects/longest/idfs?data=extreme' },
  { name: 'archived', url: '/projects/library/idfs?data=sample' },
  { name: 'reorder', url: SAMPLE_URL, prepare: (page) => tapButtons(page, 'Reorder IDFs') },
  {
    name: 'name-taken',
    url: SAMPLE_URL,
    prepare: async (page) => {
      await tapButtons(page, 'Add IDF');
      await page.getByRole('textbox', { name: 'IDF name' }).fill('mdf');
      await tapButtons(page, 'Create IDF');
    },
  },
  {
    name: 'delete',
    url: SAMPLE_URL,
    prepare: (page) => tapButtons(page, 'Options for MDF', 'Delete IDF'),
  },
];
