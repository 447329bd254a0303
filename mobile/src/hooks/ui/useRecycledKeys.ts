import { useState } from "react";

function createKeyMap(items: readonly { id: string }[], count: number): Map<string, string> {
  return new Map(items.slice(0, count).map(({ id }, index) => [id, `index:${index}`]));
}

/**
 * Returns list keys, by id, for the first `count` items when `resetKey` last changed. The keys are
 * their indexes at that time, so a new search result updates the mounted rows instead of replacing
 * them. Between resets, an item keeps its key and therefore its row.
 */
export function useRecycledKeys(
  items: readonly { id: string }[],
  count: number,
  resetKey: string,
): ReadonlyMap<string, string> {
  const [keys, setKeys] = useState(() => ({ resetKey, keyById: createKeyMap(items, count) }));
  if (keys.resetKey !== resetKey) setKeys({ resetKey, keyById: createKeyMap(items, count) });
  return keys.keyById;
}
