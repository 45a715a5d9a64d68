const CELL_SELECTOR = '[data-row-index]';

function getRowIndex(cell: Element): number {
  return Number(cell.getAttribute('data-row-index'));
}

/** Puts the cells of `list` in row order. The focused cell is not moved, which would blur it. */
function sortCells(list: Element): void {
  const cells = [...list.querySelectorAll(`:scope > ${CELL_SELECTOR}`)];
  cells.sort((first, second) => getRowIndex(first) - getRowIndex(second));
  const focusedIndex = cells.findIndex(cell => cell.contains(document.activeElement));
  const anchorIndex = Math.max(0, focusedIndex);
  cells[anchorIndex].before(...cells.slice(0, anchorIndex));
  cells[anchorIndex].after(...cells.slice(anchorIndex + 1));
}

/** FlashList recycles a cell without moving its element, and Tab follows the order of elements. */
export function enableVirtualListTabOrder(): void {
  const sortLists = ({ key }: KeyboardEvent) => {
    if (key === 'Tab') document.querySelectorAll(`:has(> ${CELL_SELECTOR})`).forEach(sortCells);
  };
  document.addEventListener('keydown', sortLists, { capture: true });
}
