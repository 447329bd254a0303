import { useMemo, useState } from "react";

interface Identified {
  id: string;
}

/** Returns `knownItems` itself if `items` has no new id. A new item takes its index in `items`. */
function insertNewItems<Item extends Identified>(knownItems: Item[], items: Item[]): Item[] {
  if (knownItems === items) return knownItems;
  const knownIds = new Set(knownItems.map(({ id }) => id));
  const nextItems = [...knownItems];
  items.forEach((item, index) => {
    if (!knownIds.has(item.id)) nextItems.splice(index, 0, item);
  });
  return nextItems.length === knownItems.length ? knownItems : nextItems;
}

function getCurrentVersions<Item extends Identified>(items: Item[], allItems: Item[]): Item[] {
  const itemById = new Map(allItems.map((item) => [item.id, item]));
  return items.map(({ id }) => itemById.get(id)).filter((item) => item !== undefined);
}

/**
 * Returns `items` in the order that they had when `resetKey` last changed, so that no row moves
 * during a tap. An item that leaves `items` stays for as long as it is in `allItems`.
 */
export function useStableOrder<Item extends Identified>(
  items: Item[],
  resetKey: string,
  allItems = items,
): Item[] {
  const [order, setOrder] = useState({ resetKey, items });
  const orderedItems = useMemo(
    () => (order.resetKey === resetKey ? insertNewItems(order.items, items) : items),
    [order, resetKey, items],
  );
  if (order.resetKey !== resetKey || order.items !== orderedItems) {
    setOrder({ resetKey, items: orderedItems });
  }
  return useMemo(
    () => (orderedItems === items ? items : getCurrentVersions(orderedItems, allItems)),
    [orderedItems, items, allItems],
  );
}
