// Text cannot be measured without rendering it, so lines are broken by an upper bound of its width.

export interface TextStyle {
  /** In CSS pixels. */
  fontSize: number;
  font: 'regular' | 'bold' | 'monospace';
}

/** Upper bounds in em for Helvetica, Arial and Roboto. Any other ASCII character takes the last. */
const ASCII_WIDTHS: [RegExp, number][] = [
  [/[ijl'|.,:;! I]/, 0.29],
  [/[frt()[\]-]/, 0.36],
  [/[mwMW%@]/, 1.02],
  [/[A-Z&]/, 0.78],
  [/[^]/, 0.6],
];
const WIDTHS_BY_ASCII_CODE = Array.from({ length: 128 }, (_value, code) => {
  const character = String.fromCharCode(code);
  return ASCII_WIDTHS.find(([pattern]) => pattern.test(character))?.[1];
});

const MONOSPACE_WIDTH = 0.605;
const NON_ASCII_LOWER_CASE_WIDTH = 0.9;
/** Covers CJK characters, emoji and wide capitals. */
const WIDE_CHARACTER_WIDTH = 1.3;
const BOLD_FACTOR = 1.12;

/** In em. A longer word is broken where it stands, which keeps the lines of a note nearly full. */
const MAX_UNBROKEN_WORD_WIDTH = 12;

const COMBINING_MARK = /[\u0300-\u036f\u200d\ufe0f]/;
const WHITESPACE = /[\s\u0000-\u001f\u007f-\u009f]+/;

function getCharacterWidth(character: string, font: TextStyle['font']): number {
  const asciiWidth = WIDTHS_BY_ASCII_CODE[character.charCodeAt(0)];
  if (asciiWidth !== undefined) return font === 'monospace' ? MONOSPACE_WIDTH : asciiWidth;
  if (COMBINING_MARK.test(character)) return 0;
  return character === character.toUpperCase() ? WIDE_CHARACTER_WIDTH : NON_ASCII_LOWER_CASE_WIDTH;
}

/** Returns an upper bound in CSS pixels. */
function measureText(text: string, { font, fontSize }: TextStyle): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character, font);
  return width * fontSize * (font === 'bold' ? BOLD_FACTOR : 1);
}

function fillLines(
  words: readonly string[],
  maxWidth: number,
  maxWordWidth: number,
  style: TextStyle,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  const appendText = (separator: string, text: string, textWidth: number) => {
    const prefix = line === '' ? '' : separator;
    const addedWidth = measureText(prefix, style) + textWidth;
    if (line !== '' && lineWidth + addedWidth > maxWidth) {
      lines.push(line);
      line = text;
      lineWidth = textWidth;
    } else {
      line += prefix + text;
      lineWidth += addedWidth;
    }
  };

  for (const word of words) {
    const wordWidth = measureText(word, style);
    if (wordWidth <= maxWordWidth) appendText(' ', word, wordWidth);
    else {
      Array.from(word).forEach((character, index) =>
        appendText(index === 0 ? ' ' : '', character, measureText(character, style)),
      );
    }
  }
  return line === '' ? lines : [...lines, line];
}

function splitWords(text: string): string[] {
  return text.split(WHITESPACE).filter(Boolean);
}

/** Breaks `text` into lines of at most `maxWidth` pixels. Each run of whitespace is one space. */
export function wrapText(text: string, maxWidth: number, style: TextStyle): string[] {
  const words = splitWords(text);
  const singleLine = words.join(' ');
  if (singleLine !== '' && measureText(singleLine, style) <= maxWidth) return [singleLine];
  const maxWordWidth = Math.min(maxWidth, MAX_UNBROKEN_WORD_WIDTH * style.fontSize);
  return fillLines(words, maxWidth, maxWordWidth, style);
}

/** Lists `items` with commas, and breaks an item only when it is wider than a line. */
export function wrapList(items: readonly string[], maxWidth: number, style: TextStyle): string[] {
  const words = items.map(
    (item, index) => splitWords(item).join(' ') + (index < items.length - 1 ? ',' : ''),
  );
  return fillLines(words, maxWidth, maxWidth, style);
}

/** Returns the first line of `text`, with an ellipsis when there is more. */
export function fitOnOneLine(text: string, maxWidth: number, style: TextStyle): string {
  const lineWidth = maxWidth - measureText('…', style);
  const [firstLine = '', secondLine] = wrapText(text, lineWidth, style);
  return secondLine === undefined ? firstLine : `${firstLine}…`;
}
