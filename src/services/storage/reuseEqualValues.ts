const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/**
 * Structural sharing for JSON data. Returns a value equal to `newValue`, in which each object or
 * array that equals the one at the same path in `previousValue` has the identity of that one.
 */
export const reuseEqualValues = <Value>(previousValue: unknown, newValue: Value): Value => {
  if (!isObject(previousValue) || !isObject(newValue)) return newValue;
  if (JSON.stringify(previousValue) === JSON.stringify(newValue)) return previousValue as Value;

  const entries = Object.entries(newValue).map(([key, value]) => [
    key,
    reuseEqualValues(previousValue[key], value),
  ]);
  return (
    Array.isArray(newValue) ? entries.map(([, value]) => value) : Object.fromEntries(entries)
  ) as Value;
};
