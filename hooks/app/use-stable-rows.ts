import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** item is undefined when it left the list while its row was in view. */
export type StableRow<Item> = { key: string; item: Item | undefined };

type StableRowOptions<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  isFetching: boolean;
};

/**
 * Keeps each row at its index while the screen is focused, so that no control moves under a finger.
 * The order is fixed once the fetch that opens the screen has ended. New items that sort after
 * every row are appended. The others wait in deferredItems until resetOrder or the next visit.
 */
export function useStableRows<Item>({ items, getKey, isFetching }: StableRowOptions<Item>) {
  // The app state is ignored, because the permission prompt after a first follow also changes it.
  const isFocused = useIsFocused();
  const [fixedKeys, setFixedKeys] = useState<string[]>([]);
  const [resetCount, setResetCount] = useState(0);

  const itemsByKey = new Map(items.map((item) => [getKey(item), item]));
  const itemKeys = [...itemsByKey.keys()];
  // Removing the last rows moves no other row.
  const keptKeys = fixedKeys.slice(0, fixedKeys.findLastIndex((key) => itemsByKey.has(key)) + 1);
  const keptKeySet = new Set(keptKeys);
  const appendedKeys = itemKeys.slice(itemKeys.findLastIndex((key) => keptKeySet.has(key)) + 1);
  const rowKeys = [...keptKeys, ...appendedKeys];

  const isFixed = isFocused && (keptKeys.length > 0 || !isFetching);
  const nextKeys = isFixed ? rowKeys : [];
  if (nextKeys.join() !== fixedKeys.join()) setFixedKeys(nextKeys);

  function resetOrder() {
    setFixedKeys([]);
    setResetCount(resetCount + 1);
  }

  const rowKeySet = new Set(rowKeys);
  return {
    rows: rowKeys.map((key): StableRow<Item> => ({ key, item: itemsByKey.get(key) })),
    deferredItems: items.filter((item) => !rowKeySet.has(getKey(item))),
    resetOrder,
    resetCount,
  };
}
