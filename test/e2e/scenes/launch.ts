import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  { name: 'empty', url: '/?data=empty' },
  { name: 'sample', url: '/?data=sample' },
];
