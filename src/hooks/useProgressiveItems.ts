import { useDeferredValue } from "react";

/** Enough list rows to fill the tallest phone. */
const FIRST_FRAME_ITEM_COUNT = 12;

/** The leading `items` for the first frame, and then all of them. For a list in a scroll view. */
export const useProgressiveItems = <Item>(items: readonly Item[]): Item[] =>
  items.slice(0, useDeferredValue(Infinity, FIRST_FRAME_ITEM_COUNT));
