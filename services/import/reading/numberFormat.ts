const SIGNIFICANT_DIGIT_COUNT = 15;
const FORMAT_TOKEN = /"[^"]*"|\\.|[_*].|\[[^\]]*\]|./g;

function getLiteralText(token: string): string {
  if (token.startsWith('"')) return token.slice(1, -1);
  if (token.startsWith('\\')) return token.slice(1);
  return /^[_*[,]/.test(token) ? '' : token;
}

/** Fills the placeholders from the right: 2014 in `"D-"0-000` gives `D-2-014`. */
function formatInteger(digits: string, tokens: string[]): string {
  const remainingDigits = [...digits];
  const firstPlaceholderIndex = tokens.findIndex((token) => token === '0' || token === '#');
  return tokens.reduceRight((text, token, index) => {
    if (token !== '0' && token !== '#') return getLiteralText(token) + text;
    const digit = remainingDigits.pop() ?? (token === '0' ? '0' : '');
    return (index === firstPlaceholderIndex ? remainingDigits.join('') : '') + digit + text;
  }, '');
}

/**
 * Returns the text that a spreadsheet shows for `value`, where `numberFormat` is part of a label:
 * `000` gives `007`, and `0.00` gives `1.10`. It adds no thousands separator and never rounds.
 */
export function formatCellNumber(value: number, numberFormat: string | undefined): string {
  const plainText = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  const [positiveFormat = ''] = (numberFormat ?? '').split(';');
  if (!/^\d+(\.\d+)?$/.test(plainText) || !/[0#]/.test(positiveFormat)) return plainText;

  const tokens = [...(positiveFormat.match(FORMAT_TOKEN) ?? [])];
  if (tokens.some((token) => /^[eE?/]$/.test(token))) return plainText;
  if (tokens.includes('%')) return `${formatCellNumber(value * 100, undefined)}%`;

  const [integerDigits = '', fractionDigits = ''] = plainText.split('.');
  const pointIndex = tokens.includes('.') ? tokens.indexOf('.') : tokens.length;
  const fractionLength = tokens.slice(pointIndex).filter((token) => token === '0').length;
  const fraction = fractionDigits.padEnd(fractionLength, '0');
  return formatInteger(integerDigits, tokens.slice(0, pointIndex)) + (fraction && `.${fraction}`);
}
