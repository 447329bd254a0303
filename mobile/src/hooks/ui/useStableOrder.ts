import { useMemo, useState } from "react";

interface Identified {
  id: string;
}

const NO_ITEMS: never[] = [];

/** Known items keep their order. A new item follows as many of them as precede it in `items`. */
function mergeOrder<Item extends Identified>(
  knownItems: Item[],
  items: Item[],
  retainableItems: Item[],
): Item[] {
  if (knownItems === items) return items;
  const knownIds = new Set(knownItems.map(({ id }) => id));
  const itemById = new Map(items.map((item) => [item.id, item]));
  const retainableItemById = new Map(retainableItems.map((item) => [item.id, item]));
  const mergedItems: Item[] = [];
  let index = 0;

  function appendNewItems(): void {
    for (let item = items[index]; item && !knownIds.has(item.id); item = items[++index]) {
      mergedItems.push(item);
    }
  }

  appendNewItems();
  for (const { id } of knownItems) {
    const item = itemById.get(id) ?? retainableItemById.get(id);
    if (item) mergedItems.push(item);
    if (itemById.has(id)) index += 1;
    appendNewItems();
  }
  return mergedItems;
}

function haveSameIds(left: Identified[], right: Identified[]): boolean {
  if (left === right) return true;
  return left.length === right.length && left.every(({ id }, index) => id === right[index]?.id);
}

/**
 * Returns `items` in the order that they had when `resetKey` last changed, so that no row moves
 * during a tap. An item that leaves `items` stays for as long as it is in `retainableItems`.
 */
export function useStableOrder<Item extends Identified>(
  items: Item[],
  resetKey: string,
  retainableItems: Item[] = NO_ITEMS,
): Item[] {
  const [order, setOrder] = useState({ resetKey, items });
  const orderedItems = useMemo(
    () => (order.resetKey === resetKey ? mergeOrder(order.items, items, retainableItems) : items),
    [order, resetKey, items, retainableItems],
  );
  if (order.resetKey !== resetKey || !haveSameIds(order.items, orderedItems)) {
    setOrder({ resetKey, items: orderedItems });
  }
  return orderedItems;
}
