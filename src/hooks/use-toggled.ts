import { useState } from "react";

/** The items that have been toggled on, and the way to toggle one. */
export function useToggled<Item>(): [Item[], (item: Item) => void] {
  const [items, setItems] = useState<Item[]>([]);
  const toggle = (item: Item): void =>
    setItems((before) =>
      before.includes(item) ? before.filter((each) => each !== item) : [...before, item],
    );
  return [items, toggle];
}
