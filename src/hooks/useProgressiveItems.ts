import { useDeferredValue } from "react";

/** The first `firstFrameCount` of `items`, and after that frame all. For a list in a scroll view. */
export const useProgressiveItems = <Item>(
  items: readonly Item[],
  firstFrameCount: number,
): Item[] => items.slice(0, useDeferredValue(Infinity, firstFrameCount));
