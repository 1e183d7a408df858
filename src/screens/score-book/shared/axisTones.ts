export const AXIS_TONES = { windage: "wind", elevation: "accent" } as const;
