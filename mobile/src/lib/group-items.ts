/** Groups `items` by title. Groups, and the items in each, keep the order of `items`. */
export function groupItems<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): { title: string; items: Item[] }[] {
  const itemsByTitle = new Map<string, Item[]>();
  for (const item of items) {
    const title = getTitle(item);
    const group = itemsByTitle.get(title);
    if (group) group.push(item);
    else itemsByTitle.set(title, [item]);
  }
  return Array.from(itemsByTitle, ([title, group]) => ({ title, items: group }));
}
