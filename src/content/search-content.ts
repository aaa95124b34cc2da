/**
 * Returns the items that contain every word of `query`, ignoring case. `getFields` lists an item's
 * searchable texts by relevance, and items that match in earlier fields come first.
 */
export function searchContent<Item>(
  items: Item[],
  query: string,
  getFields: (item: Item) => string[],
): Item[] {
  const words = query.toLowerCase().match(/\S+/g) ?? [];
  return items
    .map((item, index) => {
      const fields = getFields(item).map((field) => field.toLowerCase());
      const fieldIndexes = words.map((word) => fields.findIndex((field) => field.includes(word)));
      return { item, index, isMatch: !fieldIndexes.includes(-1), rank: Math.max(0, ...fieldIndexes) };
    })
    .filter(({ isMatch }) => isMatch)
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .map(({ item }) => item);
}
