/** Whole per cent, without the sign. No shot is shown as certain or as impossible. */
export const formatHitPercent = (probability: number): string => {
  const percent = Math.round(probability * 100);
  if (percent === 100) return ">99";
  return percent === 0 ? "<1" : String(percent);
};
