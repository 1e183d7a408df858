/** "Red deer" and " red  Deer" give the same text. */
export const normaliseName = (name: string): string =>
  name.trim().replace(/\s+/g, " ").toLowerCase();
