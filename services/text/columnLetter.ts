/** The name of a spreadsheet column: index 0 gives `A`, and index 26 gives `AA`. */
export function getColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}
