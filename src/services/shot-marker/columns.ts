/** The index of each column. `time` and `tags` are -1 if the table lacks them. */
export type Columns = Record<"time" | "tags" | "id" | "score" | "x" | "y", number>;

/** `undefined` unless `cells` are a header. Firmware versions write "x mm" or "x (mm)". */
export const findColumns = (cells: readonly string[]): Columns | undefined => {
  if (!cells.some((cell) => /^score$/i.test(cell))) return undefined;

  const names = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ""));
  const requiredColumns = {
    id: names.indexOf("id"),
    score: names.indexOf("score"),
    x: names.indexOf("xmm"),
    y: names.indexOf("ymm"),
  };
  return Object.values(requiredColumns).includes(-1)
    ? undefined
    : { ...requiredColumns, time: names.indexOf("time"), tags: names.indexOf("tags") };
};
