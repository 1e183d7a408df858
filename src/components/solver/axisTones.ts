export const AXIS_TONES = { elevation: "accent", windage: "wind" } as const;
