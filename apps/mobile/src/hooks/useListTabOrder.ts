import { useEffect, useId } from 'react';
import { Platform } from 'react-native';

function sortCells(listId: string): void {
  const cells = [...document.querySelectorAll(`[data-list-id="${listId}"]`)]
    .flatMap((item) => item.parentElement ?? [])
    .sort((left, right) => left.offsetTop - right.offsetTop);
  // Moving an element blurs it, so the other cells move around the focused one.
  const anchorIndex = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  );
  cells[anchorIndex]?.before(...cells.slice(0, anchorIndex));
  cells[anchorIndex]?.after(...cells.slice(anchorIndex + 1));
}

/**
 * FlashList positions recycled cells without reordering the DOM, which is what the Tab key
 * follows. This restores the order at each Tab. Returns the props for each item's outermost view.
 */
export function useListTabOrder(): object {
  const listId = useId();

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function handleKeyDown({ key }: KeyboardEvent): void {
      if (key === 'Tab') sortCells(listId);
    }
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [listId]);

  return { dataSet: { listId } };
}
