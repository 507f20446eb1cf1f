import { calculatePercent } from '../../drops/completion';

const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** For element content only. No attribute of the report holds the user's text. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => HTML_ENTITIES[character] ?? character);
}

/** The report preserves whitespace, so each line break in its text is one on the page. */
export function renderLines(lines: readonly string[]): string {
  return escapeHtml(lines.join('\n'));
}

export function renderProgressBar(count: number, totalCount: number): string {
  const percent = calculatePercent(count, totalCount);
  const className = percent === 100 ? 'bar full' : 'bar';
  return `<div class="${className}"><div style="width:${percent}%"></div></div>`;
}
