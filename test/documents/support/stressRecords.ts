import * as limits from '../../../services/models/limits';
import type { Records } from '../../../services/records/records';
import {
  buildTestDrop,
  buildTestDropType,
  buildTestGroup,
  buildTestIdf,
  buildTestProject,
  buildTestRecords,
} from '../../support/builders';

/** Repeated to each length limit, these give the tallest and widest text. */
export const TEXT_PATTERNS = [
  'W',
  'm',
  'Q',
  '@% ',
  'WWWWWWWWWWW ',
  '配線工事',
  '配線工事配線工事配 ',
  'ЩЖШ щжш',
  '🔌',
  'W\n',
  'Line\r\n\n',
  `${'W'.repeat(60)}\n`,
  'كابل شبكة ',
  '<b>&amp;',
];

function fillText(pattern: string, length: number, prefix = ''): string {
  const repeatCount = Math.floor((length - prefix.length) / pattern.length);
  return (prefix + pattern.repeat(repeatCount)).trim();
}

/** One project in which every text is `patterns` in turn, at its length limit. */
export function buildStressRecords(patterns: readonly string[]): Records {
  const [firstPattern = ''] = patterns;
  const idfs = patterns.map((pattern, sortOrder) =>
    buildTestIdf({ name: fillText(pattern, limits.MAX_IDF_NAME_LENGTH), sortOrder }),
  );
  const dropTypes = patterns.map((pattern) =>
    buildTestDropType({ name: fillText(pattern, limits.MAX_DROP_TYPE_NAME_LENGTH) }),
  );
  const drops = patterns.flatMap((pattern, index) =>
    [0, 1, 2].map((copyIndex) =>
      buildTestDrop({
        idfId: idfs[index]?.id,
        dropTypeId: dropTypes[index]?.id,
        cableIds: ['A', 'B', 'C', 'D'].map((letter) =>
          fillText(pattern, limits.MAX_CABLE_ID_LENGTH, `${copyIndex}${letter}`),
        ),
        location: fillText(pattern, limits.MAX_LOCATION_LENGTH),
        notes: fillText(pattern, limits.MAX_NOTES_LENGTH / (copyIndex + 1)),
        attention: copyIndex === 0,
        completeOverride: copyIndex < 2,
      }),
    ),
  );
  const project = buildTestProject({
    name: fillText(firstPattern, limits.MAX_PROJECT_NAME_LENGTH),
    client: fillText(firstPattern, limits.MAX_CLIENT_LENGTH),
  });
  return buildTestRecords({ projects: [project], idfs, dropTypes, drops });
}

export const AWKWARD_GROUP_ID = 'awkwardGroup';

/** Names and values that a spreadsheet program would read as numbers, patterns or escapes. */
export function buildAwkwardRecords(): Records {
  const projects = [
    "O'Neil",
    'Bldg A/B',
    'Portfolio',
    'History',
    '[AT&T] "North", 100%!',
    'Northgate High School, Building A, Phase 1',
    'Northgate High School, Building B, Phase 1',
  ].map((name, index) =>
    buildTestProject({ id: `project${index + 1}`, name, groupId: AWKWARD_GROUP_ID }),
  );
  const names = ['1.10', '1.1', 'A*', 'AB', '>2', '3', 'No IDF', '_x0041_'];
  const idfs = names.map((name, sortOrder) => buildTestIdf({ name, sortOrder }));
  const dropTypes = names.map((name) => buildTestDropType({ name }));
  const notes = ['=1+1', 'One\nTwo', 'One\r\nTwo', '_x0041_', 'Tab\there', '<b>AT&T</b> 🔌', ''];
  const drops = Array.from({ length: 45 }, (_, index) =>
    buildTestDrop({
      // The last project has no drops.
      projectId: index < 40 ? 'project1' : `project${index - 38}`,
      idfId: index < 36 ? idfs[index % idfs.length]?.id : null,
      dropTypeId: dropTypes[index % (dropTypes.length + 1)]?.id ?? null,
      cableIds: [`00${index}`, `1-${index}`, `=A${index}`, `${index}, _x0042_`].slice(index % 4),
      location: index % 2 === 0 ? '001' : '',
      notes: notes[index % notes.length],
      roughPulled: index % 5 > 0,
      terminated: index % 5 > 1,
      tested: index % 5 > 2,
      patched: index % 5 > 3,
      completeOverride: index % 7 === 6,
      attention: index % 6 === 5,
    }),
  );
  const groups = [buildTestGroup({ id: AWKWARD_GROUP_ID })];
  return buildTestRecords({ groups, projects, idfs, dropTypes, drops });
}
