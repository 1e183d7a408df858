export const more = {
  settings: {
    title: "Settings",
    summary: "Units and theme",
    units: "Units",
    unitSystems: { metric: "Metric", imperial: "Imperial" },
    theme: "Theme",
    themes: { phosphor: "Phosphor", daylight: "Daylight", night: "Night" },
  },
} as const;
