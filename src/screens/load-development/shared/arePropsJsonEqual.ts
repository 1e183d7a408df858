/** A `memo` comparator for props that are plain data. A write replaces every object of its record. */
export const arePropsJsonEqual = (previousProps: object, nextProps: object): boolean =>
  JSON.stringify(previousProps) === JSON.stringify(nextProps);
