import type { HelpArticle } from "../../helpArticle";

export const toolsArticles = {
  tools: {
    title: "The Tools tab",
    summary: "Study the wind, open the solver's tools and convert units.",
    sections: [
      {
        heading: "Wind Effect and the target",
        body: "Both use the selected load and the air set in the solver. Tap the load at the top to choose another. The shaded strip shows the drift at the solver's distance in five winds, and the arrow shows which way they blow.",
      },
      {
        heading: "The solver's tools",
        body: "These are the tools under All on the Solver tab. They use the same load, distance and conditions.",
      },
      {
        heading: "Converters",
        body: "Tap a measurement to open its converter. They work without a rifle or a load.",
      },
    ],
  },
  targetSimulation: {
    title: "The fullbore target",
    summary: "See where the solver's shot lands on a match target, and what it scores.",
    sections: [
      {
        heading: "Aiming off",
        body: "Drag anywhere on the target. The crosshair moves as far as your finger does, so you need not cover it. The dot is the impact, and the dashed line is how far it lands from your aim. If the shot misses the target, an arrow at the edge points to it.",
      },
      {
        heading: "The windage dial",
        body: "Drag the scale or press its arrows. Each step is one click of your scope, and R moves the impact right. Wind needs is the setting that brings a centre aim closest to the middle.",
      },
      {
        heading: "Elevation",
        body: "Elevation is taken as dialled to the nearest click, so the shot can land up to half a click high or low. Distance, wind and air come from the solver. Tap the wind clock to try another wind.",
      },
      {
        heading: "Scoring",
        body: "From the centre out, the rings are V-bull, bull (5), inner (4), magpie (3) and outer (2). The rest of the target is a hit (1). A hole that touches a line takes the higher score. If your load has no diameter, the centre of the hole counts.",
      },
      {
        heading: "Faces",
        body: "The ICFRA Target Rifle and F-Class faces, and those of NRA UK, NRA US and ISSF, are drawn to scale. You start on the face nearest to the solver's distance. Tap its name to choose another. That changes only the face, unless you also press Use the face's distance. Your discipline is remembered.",
      },
    ],
  },
  windEffect: {
    title: "Wind Effect",
    summary: "How far the wind moves the shot, for each range and wind speed.",
    sections: [
      {
        heading: "Setting the wind",
        body: "Enter the lightest and strongest wind you expect. Tap the underlined unit for m/s, mph or km/h. They start in the wind unit from Settings, and are remembered. Tap the clock to set where the wind comes from, with the target at 12 o'clock. None of this changes the solver.",
      },
      {
        heading: "Reading the grid",
        body: "Each cell is what to dial or hold into the wind, and stronger shading means more. L and R always name that correction, never where the shot lands. The figures match the solver's windage, so they include any extra corrections you have turned on there.",
      },
      {
        heading: "One impact",
        body: "Tap a cell to see that shot against your aim point, with the correction for it. Use in the Solver copies its range and wind to the solver.",
      },
      {
        heading: "Head and tail winds",
        body: "Wind from 12 or 6 o'clock gives no drift. A headwind puts the shot a little low and a tailwind a little high. Wind from 1, 5, 7 or 11 o'clock gives about half the drift of a full crosswind.",
      },
    ],
  },
  converters: {
    title: "Converters",
    summary: "Distance, length, mass, velocity, energy, angle, pressure and temperature.",
    sections: [
      {
        heading: "Converting",
        body: "Choose a measurement and type in any of its fields. The others follow, to seven significant figures. A point or a comma works as the decimal mark. Tap a common value to fill it in.",
      },
      {
        heading: "MOA and MIL",
        body: "One MOA is 1.047 in at 100 yd everywhere in Boreline. Some scopes click in plain inches at 100 yd, which is about 5% less. One MIL is a milliradian: 10 cm at 100 m.",
      },
      {
        heading: "Grains and grams",
        body: "gr is grains and g is grams. One gram is over 15 grains, so check which one your scales and your load data use.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
