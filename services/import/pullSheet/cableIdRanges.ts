const MAX_RANGE_LENGTH = 96;
const RANGE_SEPARATOR = / ?(?:[–—~…]|\.{2,3}) ?| (?:-|to|thru|through) /i;
const NUMBERED_ID = /^(.*\D)?(\d{1,9})(\D*)$/;
const LETTERED_ID = /^(.*[^a-z])([a-z])$/i;

function buildSequence(first: number, last: number, formatId: (value: number) => string) {
  const length = last - first + 1;
  if (length < 2 || length > MAX_RANGE_LENGTH) return null;
  return Array.from({ length }, (_, index) => formatId(first + index));
}

function expandLetters(firstId: string, lastId: string): string[] | null {
  const [, stem, firstLetter = ''] = LETTERED_ID.exec(firstId) ?? [];
  const lastLetter = lastId.slice(-1);
  if (!stem || !/[a-z]/i.test(lastLetter) || ![stem, ''].includes(lastId.slice(0, -1))) return null;
  if (lastLetter.charCodeAt(0) - firstLetter.charCodeAt(0) >= 26) return null;
  return buildSequence(
    firstLetter.charCodeAt(0),
    lastLetter.charCodeAt(0),
    (code) => stem + String.fromCharCode(code),
  );
}

function expandNumbers(firstId: string, lastId: string): string[] | null {
  const [, prefix = '', firstDigits, suffix] = NUMBERED_ID.exec(firstId) ?? [];
  const [, lastPrefix = '', lastDigits, lastSuffix] = NUMBERED_ID.exec(lastId) ?? [];
  if (!firstDigits || !lastDigits) return null;
  if (prefix.toLowerCase() !== lastPrefix.toLowerCase() || suffix !== lastSuffix) return null;
  return buildSequence(
    Number(firstDigits),
    Number(lastDigits),
    (number) => prefix + String(number).padStart(firstDigits.length, '0') + suffix,
  );
}

function expandEnds(firstId = '', lastId = ''): string[] | null {
  return expandNumbers(firstId, lastId) ?? expandLetters(firstId, lastId);
}

/** Expands `C-001 – C-004`, `D1 to D3` or `214A – D`. Returns null when `text` is not clearly a range. */
export function expandRange(text: string): string[] | null {
  const ends = text.split(RANGE_SEPARATOR);
  // `1 - 24` is as likely a panel and a port.
  if (ends.length !== 2 || /^\d{1,2} ?[-–] ?\d+$/.test(text)) return null;
  return expandEnds(ends[0], ends[1]);
}

/** True for text such as `D1-D4`, `D1/D2` or `D1 D2`, which can be one ID or several. */
export function isPossibleRange(text: string): boolean {
  if (/\d (–|to|thru|through) \S*\d/i.test(text)) return true;
  const [, firstId, , lastId] = /^((\S*[^\d\s])\d+)[- /&+](\2\d+)(?: |$)/.exec(text) ?? [];
  return expandEnds(firstId, lastId) !== null || /\dA-[B-D]$/.test(text);
}
