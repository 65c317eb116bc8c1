export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

const replacementsByCharacter = new Map<string, string>();

/** Cached, because Unicode normalization of whole texts dominates the indexing of a history. */
function normalizeCharacter(character: string): string {
  let replacement = replacementsByCharacter.get(character);
  if (replacement === undefined) {
    replacement = /\s/.test(character)
      ? ' '
      : removeAccents(character).replace(/[^\p{L}\p{N}]/gu, '');
    replacementsByCharacter.set(character, replacement);
  }
  return replacement;
}

/** Lower case, without accents or punctuation: "João-Ltda." becomes "joaoltda". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z\d ]/gu, normalizeCharacter)
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Returns a predicate over normalized text that requires every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
