import { createSearchMatcher, normalizeSearchText } from '@suindara/shared/formats/search-text';

const ITEMS_INDEXED_PER_TASK = 200;

/** Caches per object, so that a change to one item of 20,000 builds one text. */
export function cacheTextByItem<Item extends object>(
  buildText: (item: Item) => string,
): (item: Item) => string {
  const textsByItem = new WeakMap<Item, string>();
  return (item) => {
    let text = textsByItem.get(item);
    if (text === undefined) textsByItem.set(item, (text = buildText(item)));
    return text;
  };
}

export interface TextSearch<Item> {
  /** The items whose text contains every word of `query`; `items` itself for a blank one. */
  filterItems<Items extends readonly Item[]>(items: Items, query: string): Items | Items[number][];
  /** Normalizes the texts in short tasks, ahead of the first keystroke. The result cancels it. */
  indexItems(items: readonly Item[]): () => void;
}

export function createTextSearch<Item extends object>(
  getText: (item: Item) => string,
): TextSearch<Item> {
  const getSearchText = cacheTextByItem((item: Item) => normalizeSearchText(getText(item)));
  return {
    filterItems(items, query) {
      if (!query.trim()) return items;
      const matchesQuery = createSearchMatcher(query);
      return items.filter((item) => matchesQuery(getSearchText(item)));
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
