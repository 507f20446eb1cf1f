import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

export const scenes: Scene[] = [
  { name: 'home-empty', url: '/?data=empty' },
  { name: 'home', url: '/?data=sample' },
  { name: 'home-extreme', url: '/?data=extreme' },
  {
    name: 'home-archived',
    url: '/?data=sample',
    prepare: async (page) => {
      await tapButtons(page, 'Show archived');
      await page.getByRole('button', { name: /, archived,/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'home-all-archived',
    url: '/new-project?data=empty',
    prepare: async (page) => {
      await page.getByRole('textbox', { name: 'Project name' }).fill('Alder Street Offices');
      await tapButtons(page, 'Create project', 'Project menu', 'Archive project');
      await page.getByText('All projects are archived').waitFor();
    },
  },
  {
    name: 'home-search',
    url: '/?data=sample',
    prepare: (page) => page.getByRole('searchbox').fill('2a-01'),
  },
  {
    name: 'home-no-match',
    url: '/?data=sample',
    prepare: (page) => page.getByRole('searchbox').fill('9Z-999'),
  },
  { name: 'new-group', url: '/?data=sample', prepare: (page) => tapButtons(page, 'New group') },
  { name: 'new-project', url: '/new-project?data=sample' },
  {
    name: 'new-project-invalid',
    url: '/new-project?data=sample',
    prepare: (page) => tapButtons(page, 'Create project'),
  },
  {
    name: 'edit-save-failed',
    url: '/projects/harbor/edit?data=sample&fault=write',
    prepare: async (page) => {
      await page.getByRole('textbox', { name: 'Project name' }).fill('Harbor Medical, Level 4');
      await tapButtons(page, 'Save');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'edit-discard',
    url: '/projects/harbor?data=sample',
    prepare: async (page) => {
      await tapButtons(page, 'Project menu', 'Edit project');
      await page.getByRole('textbox', { name: 'Project name' }).fill('Harbor Medical, Level 4');
      await tapButtons(page, 'Close');
    },
  },
  { name: 'group', url: '/groups/district?data=sample' },
  { name: 'group-empty', url: '/groups/emptyGroup?data=extreme' },
  {
    name: 'group-members',
    url: '/groups/district?data=sample',
    prepare: (page) => tapButtons(page, 'Add or remove'),
  },
  {
    name: 'group-delete',
    url: '/groups/district?data=sample',
    prepare: (page) => tapButtons(page, 'Group menu', 'Delete group'),
  },
  { name: 'overview', url: '/projects/northgate?data=sample' },
  { name: 'overview-empty', url: '/projects/emptyProject?data=extreme' },
  { name: 'overview-extreme', url: '/projects/longest?data=extreme' },
  { name: 'overview-archived', url: '/projects/library?data=sample' },
  {
    name: 'menu',
    url: '/projects/northgate?data=sample',
    prepare: (page) => tapButtons(page, 'Project menu'),
  },
  {
    name: 'delete',
    url: '/projects/northgate?data=sample',
    prepare: (page) => tapButtons(page, 'Project menu', 'Delete project'),
  },
  { name: 'not-found', url: '/projects/missing?data=sample' },
];
