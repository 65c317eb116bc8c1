import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';

const INDEX_STEP_BY_KEY: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

interface KeyboardHighlight<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  highlightedIndex: number;
  /** The search field's `onKeyPress`. */
  moveHighlight: (event: TextInputKeyPressEvent) => void;
  resetHighlight: () => void;
}

/** Moves a highlight through a list with the arrow keys while the focus stays in a search field. */
export function useKeyboardHighlight<Item>(items: readonly Item[]): KeyboardHighlight<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [highlightedIndex, setHighlightedIndex] = useState(0);

  function moveHighlight(event: TextInputKeyPressEvent): void {
    const index = highlightedIndex + (INDEX_STEP_BY_KEY[event.nativeEvent.key] ?? 0);
    if (index === highlightedIndex || !items[index]) return;
    event.preventDefault();
    setHighlightedIndex(index);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function resetHighlight(): void {
    setHighlightedIndex(0);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return { listRef, highlightedIndex, moveHighlight, resetHighlight };
}
