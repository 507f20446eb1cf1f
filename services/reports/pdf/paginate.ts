import { sumBy } from '../../collections';

/** Markup that stays on one page, with its exact height in CSS pixels. */
export interface Block {
  html: string;
  height: number;
}

/** Rows that can run over several pages, each of which repeats a heading. */
export interface BlockGroup {
  heading: Block;
  continuedHeading: Block;
  rows: Block[];
  /** Closes the element that either heading opens. */
  closingHtml: string;
}

export function joinBlocks(...blocks: Block[]): Block {
  return {
    html: blocks.map(({ html }) => html).join(''),
    height: sumBy(blocks, ({ height }) => height),
  };
}

/** Returns the markup of each page. A heading always shares its page with a row. */
export function paginate(groups: readonly BlockGroup[], pageHeight: number): string[] {
  const pages: string[] = [];
  let fragments: string[] = [];
  let usedHeight = 0;
  const addBlock = ({ html, height }: Block) => {
    fragments.push(html);
    usedHeight += height;
  };
  const endPage = () => {
    if (fragments.length > 0) pages.push(fragments.join(''));
    fragments = [];
    usedHeight = 0;
  };

  for (const { heading, continuedHeading, rows, closingHtml } of groups) {
    if (usedHeight + heading.height + (rows[0]?.height ?? 0) > pageHeight) endPage();
    addBlock(heading);
    for (const row of rows) {
      if (usedHeight + row.height > pageHeight) {
        fragments.push(closingHtml);
        endPage();
        addBlock(continuedHeading);
      }
      addBlock(row);
    }
    fragments.push(closingHtml);
  }
  endPage();
  return pages;
}

/** Puts `title` above the first of `groups`, on the same page. */
export function prependTitle(title: Block, groups: readonly BlockGroup[]): BlockGroup[] {
  return groups.map((group, index) =>
    index === 0 ? { ...group, heading: joinBlocks(title, group.heading) } : group,
  );
}
