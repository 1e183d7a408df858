import { formatTrimmedDecimal, NO_VALUE, type Quantity } from "../../../units";

/** A converted field can hold more decimals than fit a tile. `quantity` is absent while invalid. */
export const formatTileValue = (quantity: Quantity | undefined): string =>
  quantity ? formatTrimmedDecimal(Number(quantity.text), 1) : NO_VALUE;
