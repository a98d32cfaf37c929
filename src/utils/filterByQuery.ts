const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

/** The items whose text contains every word of `query`, ignoring letter case and accents. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
