import type { HelpArticle } from "../../helpArticle";

export const stageArticles = {
  stageList: {
    title: "Stages",
    summary: "Keep up to 20 targets together, and read them all from one card.",
    sections: [
      {
        heading: "At a match",
        body: "Press Add stage and type the distances from the stage brief. A stage keeps only its targets, so you can enter it the night before. Its card is worked out each time you open it.",
      },
      {
        heading: "From a high seat",
        body: "Range the gate, the feeder and the edge of the wood once, name them, and give the stage a venue. The venue lists it from then on.",
      },
    ],
    linkedIds: ["stageEditor", "stageCard"],
  },
  stageEditor: {
    title: "Setting up a stage",
    summary: "A target needs only a distance.",
    sections: [
      {
        heading: "Distances",
        body: "Type a distance and press Next on the keyboard for another target. A row left empty is dropped. The arrows change the shooting order. The three dots open a target's other fields, and Remove.",
      },
      {
        heading: "Bearing",
        body: "How far you turn from target 1 to face this one: 30 is to the right and -30 to the left. The card turns the wind with you. If another target becomes the first, the bearings are worked out again from it.",
      },
      {
        heading: "Slopes and movers",
        body: "Each target has its own shot angle, with the straight-line distance. For a mover, enter its speed across your line of sight. A walk is about 1.4 m/s (3 mph).",
      },
    ],
    linkedIds: ["stageCard"],
  },
  stageCard: {
    title: "The stage card",
    summary: "Every target of a stage, for the selected load and the solver's air.",
    sections: [
      {
        heading: "Reading a row",
        body: "The large figure is the elevation, in your scope's unit. The two beside it are the holds for the low and the high wind. A direction that all targets share is in the heading. Otherwise each figure has its own U, D, L or R. The display stays on while the card is open.",
      },
      {
        heading: "Wind and air",
        body: "Tap Wind and enter the lull and the gust, with target 1 at 12 o'clock. The solver takes the same direction and the middle speed, and the elevation is for that speed. If you change the solver's wind, both speeds move with it. Tap the temperature to set the air.",
      },
      {
        heading: "Hold from",
        body: "Tap a target and choose Hold from. Dial that target and leave the turret alone: plus is a hold over and minus a hold under. On a second focal plane scope, the marks are only true at its calibrated power.",
      },
      {
        heading: "Lead",
        body: "Aim that far ahead of the middle of a mover, on top of the wind hold. It covers the flight time, not your own reaction.",
      },
      {
        heading: "Arm card",
        body: "It prints the card as it stands, at 127 × 76 mm (5 × 3 in) for a wrist coach. Print at 100% and cut along the dashes. More than seven targets take two or three cards.",
      },
    ],
    linkedIds: ["stageEditor"],
  },
} satisfies Record<string, HelpArticle>;
