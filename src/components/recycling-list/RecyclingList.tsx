import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

import { ListCell } from "./ListCell";

/** In points. About one row beyond the viewport, because an input can render every drawn row. */
const DRAW_DISTANCE = 120;

/** The default of 2 fills a phone's screen in eight passes of render and layout. */
const INITIAL_DRAW_BATCH_SIZE = 16;

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A `FlashList` with the app's settings and the guard of `ListCell`. */
export const RecyclingList = <Item,>(props: Props<Item>): ReactElement => (
  <FlashList
    drawDistance={DRAW_DISTANCE}
    overrideProps={{ initialDrawBatchSize: INITIAL_DRAW_BATCH_SIZE }}
    CellRendererComponent={ListCell}
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    // Otherwise an item that is added at the top lands above the visible rows.
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
);
