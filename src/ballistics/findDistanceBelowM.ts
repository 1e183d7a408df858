/**
 * The first distance at which `getValue` is below `threshold`, interpolated between samples.
 * Returns `undefined` if no sample is below it.
 */
export const findDistanceBelowM = <Sample extends { distanceM: number }>(
  ascendingSamples: readonly Sample[],
  getValue: (sample: Sample) => number,
  threshold: number,
): number | undefined => {
  const index = ascendingSamples.findIndex((sample) => getValue(sample) < threshold);
  if (index === -1) return undefined;
  if (index === 0) return ascendingSamples[0].distanceM;

  const previous = ascendingSamples[index - 1];
  const current = ascendingSamples[index];
  const fraction = (getValue(previous) - threshold) / (getValue(previous) - getValue(current));
  return previous.distanceM + fraction * (current.distanceM - previous.distanceM);
};
