import { range } from "d3-array";

/** The rows of the fewest panels that hold `rows`. Only the last can be shorter than the first. */
export const splitPanelRows = <Row>(rows: readonly Row[], maximumRowCount: number): Row[][] => {
  const panelCount = Math.ceil(rows.length / maximumRowCount);
  const panelRowCount = Math.ceil(rows.length / panelCount);
  return range(0, rows.length, panelRowCount).map((startIndex) =>
    rows.slice(startIndex, startIndex + panelRowCount),
  );
};
