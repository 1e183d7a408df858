export const units = {
  title: "Units",
  detail: "for results and new fields",
  systems: { metric: "Metric", imperial: "Imperial", mixed: "Mixed units" },
  kinds: {
    distance: "Distance",
    length: "Small lengths",
    velocity: "Velocity",
    wind: "Wind",
    energy: "Energy",
    temperature: "Temperature",
    pressure: "Pressure",
    altitude: "Altitude",
  },
} as const;
