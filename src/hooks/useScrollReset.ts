import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";

/** The ref of a `FlashList` that returns to its first row when `resetKey` changes. */
export const useScrollReset = <Item>(resetKey: unknown): RefObject<FlashListRef<Item> | null> => {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return listRef;
};
