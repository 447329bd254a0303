import { useMemo, useState } from "react";

interface Identified {
  id: string;
}

/** Returns `ids` itself if `items` has no new id. A new id takes its index in `items`. */
function insertNewIds(ids: string[], items: readonly Identified[]): string[] {
  const knownIds = new Set(ids);
  const nextIds = [...ids];
  items.forEach(({ id }, index) => {
    if (!knownIds.has(id)) nextIds.splice(index, 0, id);
  });
  return nextIds.length === ids.length ? ids : nextIds;
}

/**
 * Returns `items` in the order that they had when `resetKey` last changed, so that no row moves
 * during a tap. An item that leaves `items` stays for as long as it is in `allItems`.
 */
export function useStableOrder<Item extends Identified>(
  items: readonly Item[],
  resetKey: string,
  allItems = items,
): Item[] {
  const [order, setOrder] = useState(() => ({ resetKey, ids: items.map(({ id }) => id) }));
  const ids = useMemo(
    () =>
      order.resetKey === resetKey ? insertNewIds(order.ids, items) : items.map(({ id }) => id),
    [order, resetKey, items],
  );
  if (ids !== order.ids) setOrder({ resetKey, ids });

  const itemById = useMemo(() => new Map(allItems.map((item) => [item.id, item])), [allItems]);
  return useMemo(
    () => ids.map((id) => itemById.get(id)).filter((item) => item !== undefined),
    [ids, itemById],
  );
}
