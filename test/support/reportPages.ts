/** The text of each page of a report's HTML, with one space between elements. */
export function readReportPages(html: string): string[] {
  return html
    .split('<section>')
    .slice(1)
    .map((page) => page.replace(/(<[^>]*>|\s)+/g, ' ').trim());
}
