/** US Letter, in points. The bottom margin holds the footer that is stamped after printing. */
export const PAGE_SIZE = { width: 612, height: 792 };
export const PAGE_MARGINS = { top: 42, right: 48, bottom: 54, left: 48 };

/** Adds the page size and margins as CSS, for a renderer that takes no margin option. */
export function addPageRule(documentHtml) {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const size = `${PAGE_SIZE.width}pt ${PAGE_SIZE.height}pt`;
  const rule = `@page { size: ${size}; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return documentHtml.replace('</head>', `<style>${rule}</style></head>`);
}
