import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

import { ListCell } from "./ListCell";

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A `FlashList` with the app's settings and the guard of `ListCell`. */
export const RecyclingList = <Item,>(props: Props<Item>): ReactElement => (
  <FlashList
    CellRendererComponent={ListCell}
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    // Otherwise an item that is added at the top lands above the visible rows.
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
);
