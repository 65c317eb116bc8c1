import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSearchMatcher, normalizeSearchText } from '@suindara/shared/formats/search-text';

const ITEMS_INDEXED_PER_TASK = 200;

export interface TextSearch<Item> {
  /** The items whose text contains every word of `query`; `items` itself for a blank one. */
  filterItems<Items extends readonly Item[]>(items: Items, query: string): Items | Items[number][];
  /** Normalizes the texts in short tasks, ahead of the first keystroke. The result cancels it. */
  indexItems(items: readonly Item[]): () => void;
}

export function createTextSearch<Item extends object>(
  getText: (item: Item) => string,
): TextSearch<Item> {
  // Cached per item, so that a change to one item of 20,000 builds one text.
  const textsByItem = new WeakMap<Item, string>();
  function getSearchText(item: Item): string {
    let text = textsByItem.get(item);
    if (text === undefined) textsByItem.set(item, (text = normalizeSearchText(getText(item))));
    return text;
  }
  // Cached per list too, because the lookups cost as much as the matching.
  const listSearchTexts = weakMapMemoize((items: readonly Item[]) => items.map(getSearchText));

  return {
    filterItems(items, query) {
      if (!query.trim()) return items;
      const matchesQuery = createSearchMatcher(query);
      const texts = listSearchTexts(items);
      return items.filter((_item, index) => matchesQuery(texts[index] as string));
    },
    indexItems(items) {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTask(startIndex: number): void {
        timer = setTimeout(() => {
          const endIndex = startIndex + ITEMS_INDEXED_PER_TASK;
          items.slice(startIndex, endIndex).forEach(getSearchText);
          if (endIndex < items.length) scheduleTask(endIndex);
        });
      }
      scheduleTask(0);
      return () => clearTimeout(timer);
    },
  };
}
