export const comparison = {
  subjects: { depth: "a length" },
  variantCount: "{{total}} variants",
  variables: {
    seatingDepth: {
      name: "Seating depth",
      hint: "Base to ogive, overall length or jump, as you measure it. A negative step counts down.",
    },
    name: { name: "Named", hint: "Primers, rimfire lots, pellets, or anything else you can name." },
  },
  planner: {
    variants: "Variants",
    variable: "What varies",
    startDepth: "Start",
    depthCount: "Depths",
    previewEmpty: "Enter the start, the step and the number of depths to list them here.",
    addVariant: "Add variant",
    removeVariant: "Remove variant {{number}}",
    handload: "Handload",
    chargeHint:
      "The same for every variant. It is checked against your maximum and any pressure signs.",
  },
  errors: {
    stepUnit: "Use the start's unit: {{unit}}.",
    zeroStep: "Enter a step other than 0.",
    lastDepth: "This takes the last depth out of range. Enter a smaller step.",
    duplicateName: "Another variant has this name.",
    powderRequired: "Enter the powder of this charge.",
    pressure: "Stay below the pressure signs at {{limit}}.",
    maximum: "This is above your maximum of {{limit}}.",
  },
  pressureWarning: "This variant showed pressure signs. Don't fire it again.",
  winner: {
    title: "Tightest",
    none: "No variant to suggest",
    unproven: "No clear winner",
    unprovenSummary: "{{name}} grouped best this time. {{summary}}",
    tooFewGroups:
      "Groups are compared once two variants each have two impacts that aren't flyers. Add them in Correct details.",
    pressureSigns: "Pressure signs with {{names}}.",
    restrictions: {
      pressureSigns: "{{name}} grouped best, but showed pressure signs.",
      chargeLimit:
        "{{name}} grouped best, but its charge is at or above pressure signs, or above your maximum.",
    },
  },
  measures: {
    meanRadius: { title: "Mean radius", proven: "Tighter than {{names}}." },
    velocityDeviation: { title: "Velocity SD", proven: "A lower SD than {{names}}." },
  },
  findings: "What is proven",
  differences: {
    unproven: {
      equalCounts: "{{shotCount}} shots each cannot tell it from {{names}}.",
      unequalCounts: "These shots cannot tell it from {{names}}.",
    },
    requiredShots: "It would take about {{shotCount}} shots each to tell it from {{names}}.",
    tooClose: "Too close to {{names}} to settle with {{shotCount}} shots each.",
    identical: "Its shots all read the same, so they cannot be compared with {{names}}.",
  },
  lists: { and: "{{head}} and {{last}}", or: "{{head}} or {{last}}" },
  rowSummary: "{{name}}: {{value}} {{unit}}, from {{lower}} to {{upper}}.",
  groups: {
    legend: "same scale · ring {{diameter}}",
    summary: "Group of {{name}}, {{shotCount}} shots",
  },
} as const;
