/** The strongest shade on which text keeps a contrast of 4.5 in every theme. */
const MAXIMUM_OPACITY = 0.35;

/** Appends an alpha channel to a six-digit `hexColor`. `intensity` is from 0 to 1. */
export const createShadeColor = (hexColor: string, intensity: number): string => {
  const alpha = Math.round(intensity * MAXIMUM_OPACITY * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
};
