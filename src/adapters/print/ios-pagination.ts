import { CONTENT_PIXELS } from "@/documents/kit/page-metrics";

/** Absorbs rounding differences between WebKit's screen layout and its print layout. */
const PAGE_HEIGHT_TOLERANCE_PIXELS = 24;

// Source text rather than a function, because Hermes does not keep the source of functions.
const PAGINATION_SCRIPT = `
const pageHeight = ${CONTENT_PIXELS.height - PAGE_HEIGHT_TOLERANCE_PIXELS};
let pageTop = document.body.getBoundingClientRect().top;

function isOverflowing(element) {
  return element.getBoundingClientRect().bottom - pageTop > pageHeight;
}

function startPage(block) {
  block.style.breakBefore = "page";
  block.style.marginTop = "0";
  pageTop = block.getBoundingClientRect().top;
}

function findBreakIndex(rows) {
  let index = rows.findIndex(isOverflowing);
  while (rows[index]?.matches(".keep-with-previous")) index -= 1;
  return index;
}

function moveRowsToNewTable(block, rows) {
  const continuation = block.cloneNode(false);
  const table = continuation.appendChild(document.createElement("table"));
  table.append(block.querySelector("thead").cloneNode(true));
  table.createTBody().append(...rows);
  block.after(continuation);
  return continuation;
}

let block = document.body.firstElementChild;
while (block) {
  const rows = Array.from(block.querySelectorAll(":scope > table > tbody > tr"));
  const breakIndex = findBreakIndex(rows);
  if (breakIndex > 0) {
    block = moveRowsToNewTable(block, rows.slice(breakIndex));
    startPage(block);
  } else if (isOverflowing(block) && block.getBoundingClientRect().top > pageTop) {
    startPage(block);
  } else {
    block = block.nextElementSibling;
  }
}
`;

/**
 * WebKit does not repeat a table's `thead` on later pages, so a script splits each long table into
 * one table per page. The CSS page margin is removed because iOS takes margins as a print option.
 */
export function addIosPagination(markup: string): string {
  const additions = `<style>@page { margin: 0; }</style><script>${PAGINATION_SCRIPT}</script>`;
  return markup.replace("</body>", `${additions}</body>`);
}
