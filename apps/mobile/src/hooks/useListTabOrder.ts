import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Marks a view as a cell of a list. */
export const TAB_ORDER_CELL_PROPS = { dataSet: { listCell: '' } };

function sortCells(container: Element): void {
  const cells = ([...container.children] as HTMLElement[]).sort(
    (left, right) => left.offsetTop - right.offsetTop,
  );
  // Moving an element blurs it, so the other cells move around the focused one.
  const anchorIndex = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  );
  cells[anchorIndex]?.before(...cells.slice(0, anchorIndex));
  cells[anchorIndex]?.after(...cells.slice(anchorIndex + 1));
}

function handleKeyDown({ key }: KeyboardEvent): void {
  if (key !== 'Tab') return;
  for (const { parentElement } of document.querySelectorAll('[data-list-cell]:first-child')) {
    if (parentElement) sortCells(parentElement);
  }
}

/**
 * FlashList positions recycled cells without reordering the DOM, which is what the Tab key
 * follows. This restores the order of every list at each Tab.
 */
export function useListTabOrder(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
