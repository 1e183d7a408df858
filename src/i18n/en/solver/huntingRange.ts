export const huntingRange = {
  title: "Hunting range",
  summary: "Point-blank range and energy limit",
  vitalZone: "Vital diameter",
  minimumEnergy: "Minimum energy",
  empty: {
    title: "Enter your limits",
    message:
      "Give the diameter of your quarry's vital zone to see how far you can aim dead on, and the least energy you accept.",
  },
  pointBlank: "Point-blank range",
  interval: "{{near}}–{{far}}",
  energyLimit: "Energy holds to",
  beyond: "{{distance}}+",
  neverInZone: "With this zero the shot never rises into the vital zone.",
  limit: "Limit with your zero",
  causes: {
    drop: "Past that the shot falls below the vital zone.",
    rise: "The range ends early: with this zero the shot rises above the vital zone.",
    energy: "Energy, not drop, sets the longest shot with this zero.",
  },
  noMargin: "In thinner air this zero lifts the shot above the vital zone. Zero a little shorter.",
  lowMuzzleEnergy: "This load is already below your minimum energy at the muzzle.",
  optimalZero: "Longest point-blank zero",
  zeroAt: "Zero at",
  heightAt: "Or height at {{distance}}",
  optimalRange: "Range with that zero",
  optimalNote: "Leaves a margin: this range holds from a cold day to a hot one.",
  legend: {
    current: "Your zero",
    optimal: "Longest zero",
    zone: "Vital zone",
    energy: "Low energy",
  },
  chartSummary: "Chart of the path through the vital zone, with your zero and the longest zero",
  assumptions:
    "For a level shot in the solver's air. Wind and your own group size shorten the real range.",
} as const;
