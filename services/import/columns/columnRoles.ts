import { STAGES } from '../../models/entities';
import { STAGE_LABELS } from '../../models/labels';
import { getCellText, type Cell } from '../sheet';

export const PULL_SHEET_ROLES = [
  'cableId',
  'idf',
  'dropType',
  'location',
  'notes',
  ...STAGES,
  'attention',
] as const;
export const TEST_RESULT_ROLES = ['cableId', 'result', 'testDate', 'idf'] as const;

/** What a column means to the import. */
export type ColumnRole = (typeof PULL_SHEET_ROLES | typeof TEST_RESULT_ROLES)[number];

export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  cableId: 'Cable ID',
  idf: 'IDF',
  dropType: 'Type',
  location: 'Location',
  notes: 'Notes',
  ...STAGE_LABELS,
  attention: 'Attention',
  result: 'Result',
  testDate: 'Test date or time',
};

const IDENTIFIER =
  '(ids?|identifiers?|numbers?|nos?|nums?|nbr|nr|ref|reference|labels?|tags?|names?|code|designation)';
const STAGE_SUFFIX = '(date|on|status|done|complete|completed|yn|yesno)?';
const CLOSET =
  '(idf|mdf|idfmdf|mdfidf|tr|ter|closet|(idf|telecom|telecoms|telco|telecommunications?|comms?|communications?|data|network|wiring|equipment|it)(room|rm|closet))';
const MAX_HEADER_LENGTH = 60;

/** Patterns over `getHeaderKey`, most specific first. A column's rank is the index of its match. */
const HEADER_PATTERN_SOURCES: Record<ColumnRole, string[]> = {
  cableId: [
    `(new)?(cable|cbl|wire)${IDENTIFIER}{1,2}`,
    `(cable|jack|port|drop|data|voice|phone|label|outlet|id)${IDENTIFIER}?([1-9]|[a-d])${IDENTIFIER}?`,
    `(data|network|voice|phone)?(jack|drop|outlet|socket|label|wao|faceplate|run|circuit|link)${IDENTIFIER}{0,2}|(data|voice|phone)cable${IDENTIFIER}?|cable`,
    `(device|camera|ap|wap|port)${IDENTIFIER}|id|ids|identifier|tag`,
    'number|no|ref|reference|cables|jacks|port',
  ],
  idf: [
    `(serving|source|from|home|homerun)?${CLOSET}{1,2}(${IDENTIFIER}|location|room)?`,
    `(cabinet|headend|homerun|homerunto|servedfrom|fedfrom|distributor)${IDENTIFIER}?`,
    '(source|origin|from)(room|location)?',
  ],
  dropType: [
    '(device|drop|outlet)type|typeof(device|drop|outlet)',
    'type|device',
    'service|servicetype|system|application|use|usage|function|purpose',
  ],
  location: [
    `(destination|dest|to)(room|location)?|(drop|device|outlet|jack|field|workarea|station)?(location|loc)${IDENTIFIER}?`,
    `(room|rm)(${IDENTIFIER}{1,2}|location|orlocation|area|description)?|locationroom|locationdescription`,
    `(area|space|workarea|place)${IDENTIFIER}?`,
  ],
  notes: ['(field|install|installer|tech|additional)?(notes?|comments?|remarks?){1,2}[1-9]?'],
  roughPulled: [
    `(date|cable)?(rough|roughin|roughedin|roughpull|roughpulled|pull|pulled)${STAGE_SUFFIX}`,
  ],
  terminated: [
    `(date|cable)?(term|termd|termed|terminate|terminated|termination|trimout|trimmedout)${STAGE_SUFFIX}`,
  ],
  tested: [`(date|cable)?(test|tested|testing|certified)${STAGE_SUFFIX}`],
  patched: [`(date)?(patched|patching)${STAGE_SUFFIX}`, `patch${STAGE_SUFFIX}`],
  attention: ['(needs)?attention|attn|flag|flagged'],
  result: ['(test|overall)?(summary|results?)|passfail', '(test|overall)status'],
  testDate: [
    '(test)?(date|datetime|dateandtime|time|timestamp)|(date|time|datetime)(tested|oftest)|tested(on|at)',
  ],
};

/** The rank of `Cable 1` to `Cable 4`, which are read together. */
export const NUMBERED_CABLE_RANK = 1;
/** From this rank on, a cable ID header may also head a row counter or a quantity. */
export const GENERIC_CABLE_RANK = 4;

const HEADER_PATTERNS = new Map(
  Object.entries(HEADER_PATTERN_SOURCES).map(([role, sources]) => [
    role,
    sources.map((source) => new RegExp(`^(${source})$`)),
  ]),
);

/** `Cable ID(s)`, `cable_id` and `CABLE⏎ID` all give `cableid`. `Jack #` gives `jacknumber`. */
export function getHeaderKey(cell: Cell | undefined): string {
  const text = getCellText(cell);
  if (text.length > MAX_HEADER_LENGTH) return '';
  return text
    .toLowerCase()
    .replace(/(.)[([][^)\]]*[)\]]/g, '$1')
    .replace(/[#№]|n[°º]/g, 'number')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns -1 when `headerKey` is not a name of `role`. */
export function getHeaderRank(headerKey: string, role: ColumnRole): number {
  return HEADER_PATTERNS.get(role)?.findIndex((pattern) => pattern.test(headerKey)) ?? -1;
}

const ANY_HEADER_PATTERN = new RegExp(
  `^(${Object.values(HEADER_PATTERN_SOURCES).flat().join('|')})$`,
);

export function countHeaderNames(cells: readonly Cell[]): number {
  // No name has two digits in a row, which rules out most values before the slower pattern.
  const isName = (text: string) =>
    text.length > 1 && !/^[^(]*\d\d/.test(text) && ANY_HEADER_PATTERN.test(getHeaderKey(text));
  return cells.map(getCellText).filter(isName).length;
}
