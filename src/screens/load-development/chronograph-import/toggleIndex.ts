/** Removes `index` from `indexes`, or appends it. */
export const toggleIndex = (indexes: readonly number[], index: number): number[] =>
  indexes.includes(index) ? indexes.filter((entry) => entry !== index) : [...indexes, index];
