/** Keeps a last distance that floating-point division puts just past `maximum`. */
const STEP_COUNT_TOLERANCE = 1e-9;

/** The multiples of `step` from 0 to `maximum`, in the unit of the arguments. */
export const listDistances = (maximum: number, step: number): number[] => {
  if (!(step > 0)) throw new RangeError(`step must be positive, got ${step}`);

  const stepCount = Math.floor(maximum / step + STEP_COUNT_TOLERANCE);
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
};
