/** The index of the first match from `startIndex`, wrapping around at the end of `items`. */
export const findCyclicIndex = <Item>(
  items: readonly Item[],
  startIndex: number,
  isMatch: (item: Item) => boolean,
): number | undefined =>
  items
    .map((_item, offset) => (startIndex + offset) % items.length)
    .find((index) => isMatch(items[index]));
