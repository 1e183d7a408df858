export const truing = {
  title: "Truing",
  summary: "Match the solver to your real hits",
  distance: "Distance shot",
  elevation: "Elevation that hit",
  elevationHint: "Solver: {{elevation}} {{unit}}",
  parameter: "Solve for",
  parameters: { velocity: "Velocity", bc: "BC" },
  inSentence: { velocity: "muzzle velocity", bc: "BC" },
  before: "Before",
  after: "After",
  change: "Change",
  clickWorth: "One click here is worth {{percent}} of {{parameter}}.",
  unchanged: {
    title: "Nothing to change",
    message: "The solver already agrees with that hit.",
  },
  apply: "Apply to load",
  applyQuestion: "Change this load?",
  applyMessage:
    "The {{parameter}} of {{load}} changes from {{before}} to {{after}}. Its zero stays where it is.",
  confirm: "Apply",
  applied: "Load trued. The solver now uses {{after}}.",
  measured: { velocity: "Measured velocity", bc: "BC as entered" },
  trued: "Trued, in use",
  revert: { velocity: "Use measured velocity", bc: "Use BC as entered" },
  reverted: "Truing removed. This load uses {{value}} again.",
  editAir: "Set the air",
  empty: {
    title: "Enter what hit",
    message:
      "Shoot a group at long range. Check that the conditions above are those you shot in, then enter the total elevation that centred it.",
  },
  unreachable: {
    title: "Too far",
    message: "{{distance}} is at or past the end of this load's flight. Use a shorter distance.",
  },
  insensitive: {
    title: "Too close to the zero",
    message:
      "At {{distance}} the {{parameter}} hardly changes the elevation. Use a hit from farther out.",
  },
  implausible: {
    title: "That doesn't add up",
    message:
      "No {{parameter}} within {{percent}}% of yours gives that elevation. Check these first:",
    causes: {
      zero: "The zero has moved, or its distance or height is wrong.",
      distance: "The distance is off, or yards and metres are mixed up.",
      turret: "MIL and MOA are mixed up, or the turret doesn't track true.",
      dragModel: "A G1 BC is entered as G7, or the other way round.",
      conditions: "The solver's air or shot angle isn't what you shot in.",
    },
  },
} as const;
