import { html, type Html } from './html';

/** Each row is a block of its own, because WebKit ignores page break rules inside a grid. */
export function renderRows(cells: readonly Html[], columnCount: number): Html[] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => {
    const rowCells = cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return html`<div class="row columns-${columnCount}">${rowCells}</div>`;
  });
}

/** Keeps `title` on the page of the first block. */
export function renderSection(title: string, [firstBlock, ...otherBlocks]: readonly Html[]): Html {
  if (!firstBlock) return html``;
  return html`<section>
    <div class="unbroken">
      <h2>${title}</h2>
      ${firstBlock}
    </div>
    ${otherBlocks}
  </section>`;
}
