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
  endsAboveZone: "The range ends early: with this zero the shot rises above the vital zone.",
  energyEndsFirst: "Energy, not drop, sets the longest shot with this load.",
  lowMuzzleEnergy: "This load is already below your minimum energy at the muzzle.",
  optimalZero: "Longest point-blank zero",
  zeroAt: "Zero at",
  heightAt: "Or height at {{distance}}",
  optimalRange: "Range with that zero",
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
