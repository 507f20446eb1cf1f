/** Characters that XML drops or rejects, and an underscore that would start an escape. */
const UNSAFE_CHARACTER = /[\u0000-\u0008\u000b-\u001f\u007f\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/g;

/** Applies SpreadsheetML's `_xHHHH_` escape, which exceljs decodes but does not write. */
export function escapeCellText(text: string): string {
  return text.replace(
    UNSAFE_CHARACTER,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** For sheet names and print headers, where programs do not agree on the escape. */
export function removeUnsafeCharacters(text: string): string {
  return text.replace(UNSAFE_CHARACTER, ' ');
}
