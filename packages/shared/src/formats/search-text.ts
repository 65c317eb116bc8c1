export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Lower case, without accents or punctuation: "João-Ltda." becomes "joaoltda". */
export function normalizeSearchText(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate over normalized text that requires every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
