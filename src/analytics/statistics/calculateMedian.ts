import { ascending, quantileSorted, sort } from "d3-array";

/** 0 for no `values`. d3's `median` fills a typed array from an iterator, which Hermes cannot do. */
export const calculateMedian = (values: readonly number[]): number =>
  quantileSorted(sort(values, ascending), 0.5) ?? 0;
