const MAXIMUM_CODE_POINT_COUNT = 28;

/** The start of a cell's text, on one line. */
export const truncateCellText = (text: string): string => {
  const codePoints = [...text.replace(/\s+/g, " ")];
  const ellipsis = codePoints.length > MAXIMUM_CODE_POINT_COUNT ? "…" : "";
  return codePoints.slice(0, MAXIMUM_CODE_POINT_COUNT).join("") + ellipsis;
};
