import type { HelpArticle } from "../../helpArticle";

export const basicsArticles = {
  gettingStarted: {
    title: "Getting started",
    summary: "From an empty app to a correction you can dial.",
    linkedIds: ["rifleEditor", "loadEditor", "sightIn", "solver"],
    sections: [
      {
        heading: "1. Add your rifle",
        body: "On the Solver tab, check the units and press Add rifle. Name it, tap the height of your mounts, and tap the click that is printed on the scope's turrets.",
      },
      {
        heading: "2. Add your ammunition and sight in",
        body: "Press Find your bullet and search the name on the box. Then press Save & sight in, fire a group and dial the clicks that it shows. If the rifle is zeroed already, enter that distance and press Save load.",
      },
      {
        heading: "3. Read the correction",
        body: "Set the distance, wind and air. The big figures are what to dial or hold. Confirm them on a target before you rely on them. Table lists every distance, and prints a range card.",
      },
      {
        heading: "4. Keep a record",
        body: "Load Dev runs Ladder and OCW tests. Log keeps your sessions, field entries and venues. It all stays on this phone, so export a backup now and then.",
      },
    ],
  },
  glossary: {
    title: "Shooting terms",
    summary: "The words on Boreline's screens, in plain English.",
    definedTerms: ["elevation", "windage", "SD"],
    sections: [
      {
        heading: "Drop and elevation",
        body: "Drop is how far the shot falls below your aim. Elevation is the up or down correction for it, set on the scope's top turret.",
      },
      {
        heading: "Drift and windage",
        body: "Drift is how far the shot moves sideways. Windage is the left or right correction for it, set on the side turret.",
      },
      {
        heading: "Click, dial and hold",
        body: "A click is one step of a turret, usually 0.1 MIL or 1/4 MOA. To dial is to turn the turret by the correction. To hold is to aim off by the same amount instead.",
      },
      {
        heading: "Load, charge and grain",
        body: "A load is one kind of ammunition in one rifle, whether bought or made. The charge is its weight of powder. Bullets and powder are weighed in grains, written gr: 15.43 grains are one gram.",
      },
      {
        heading: "SD and ES",
        body: "Both say how much the velocity varies from shot to shot. SD, the standard deviation, is the typical difference from the average. ES, the extreme spread, is the fastest less the slowest.",
      },
    ],
  },
  zeroingGuide: {
    title: "Zeroing a rifle",
    summary: "Every correction is counted from the zero, so get it right first.",
    definedTerms: ["zero"],
    linkedIds: ["sightIn", "offsets"],
    sections: [
      {
        heading: "Choose a distance",
        body: "A short zero is barely moved by wind or weather. Measure the distance rather than pacing it. These are usual:",
        rows: [
          { label: "Centrefire", value: "100 m or yd" },
          { label: "Rimfire", value: "50 m or yd" },
          { label: "Air rifle", value: "25 to 30 m or yd" },
        ],
      },
      {
        heading: "Move the group",
        body: "From a steady rest, fire at least five shots at one aim point. Dial the centre of the group onto it, and don't chase single shots. A group 3 cm low at 100 m needs 3 clicks up on a 0.1 MIL scope.\n\nFire another group to confirm, and leave the turrets there. If their scales can be loosened, slip them to 0 without clicking.",
      },
      {
        heading: "Save it",
        body: "Sight in, among the solver's tools, gives the clicks and saves the zero for you. Or enter the zero distance and that day's air in the load editor. If the group sits high, low or to the side, by choice or by part of a click, enter that too.",
      },
      {
        heading: "Check it again",
        body: "Check the zero after a knock or a journey, with a new batch of ammunition, and after fitting or removing a moderator.",
      },
    ],
  },
  dragModelGuide: {
    title: "G1 and G7",
    summary: "A BC, or ballistic coefficient, says how well a bullet keeps its speed.",
    definedTerms: ["BC", "ballistic coefficient", "drag model"],
    sections: [
      {
        heading: "What a BC is",
        body: "The ballistic coefficient compares your bullet with a standard projectile. The higher it is, the better the bullet keeps its speed, and the less it drops and drifts.",
      },
      {
        heading: "Where to find it",
        body: "Look on the box or on the maker's website, or press Find your bullet in the load editor. A BC only means something with its drag model. One quoted without a model is nearly always G1.",
      },
      {
        heading: "Which to choose",
        body: "Use the standard that looks most like your bullet. G7 suits long boat-tail bullets. G1 suits flat-base and round-nose bullets, and is what most rimfire and pellet figures are quoted in.",
      },
      {
        heading: "Never swap the numbers",
        body: "For one bullet, the G1 figure is roughly twice the G7 figure: 0.500 G1 is about 0.250 G7. A G1 figure entered as G7 predicts far too little drop.",
      },
      {
        heading: "Multi-BC",
        body: "A boat-tail's G1 BC falls as it slows, so some makers quote several, each for a band of velocity. Enter those as multi-BC bands.",
      },
    ],
  },
  angularUnitGuide: {
    title: "MOA and MIL",
    summary: "Two measures of angle. Use the one on your turrets.",
    definedTerms: ["MOA", "MIL"],
    sections: [
      {
        heading: "MIL",
        body: "A milliradian, also written mrad, covers one thousandth of the distance. The usual click is 0.1 MIL. One MIL covers:",
        rows: [
          { label: "At 100 m", value: "10 cm" },
          { label: "At 600 m", value: "60 cm" },
          { label: "At 100 yd", value: "3.6 in" },
        ],
      },
      {
        heading: "MOA",
        body: "A minute of angle is one sixtieth of a degree. The usual click is 1/4 MOA. Calling it an inch per 100 yards is nearly 5% out, so Boreline uses the true figure. One MOA covers:",
        rows: [
          { label: "At 100 yd", value: "1.047 in" },
          { label: "At 600 yd", value: "6.28 in" },
          { label: "At 100 m", value: "2.91 cm" },
        ],
      },
      {
        heading: "From one to the other",
        body: "1 MIL is 3.438 MOA. Neither is metric or imperial: both work with metres and with yards.",
      },
    ],
  },
  stationPressureGuide: {
    title: "Station pressure",
    summary: "The solver needs the pressure where you stand, not the one in the forecast.",
    definedTerms: ["station pressure"],
    sections: [
      {
        heading: "Two kinds of pressure",
        body: "Station pressure, or absolute pressure, is what the air really presses with at the firing point. Forecasts give barometric pressure, corrected to sea level. When that is a standard 1013 hPa, the station pressure is:",
        rows: [
          { label: "Sea level", value: "1013 hPa · 29.92 inHg" },
          { label: "500 m", value: "955 hPa · 28.19 inHg" },
          { label: "1000 m", value: "899 hPa · 26.54 inHg" },
          { label: "2000 m", value: "795 hPa · 23.47 inHg" },
        ],
      },
      {
        heading: "Why it matters",
        body: "A sea-level figure used in the hills makes the air seem thicker than it is. The solver then gives too much elevation, and you hit high.",
      },
      {
        heading: "What to enter",
        body: "With a weather meter, type its station pressure. With a forecast, enter your altitude, type the reported figure and press Convert from sea level. With neither, enter the altitude and leave the pressure blank for an estimate.",
      },
      {
        heading: "When you move",
        body: "A typed pressure gives way to the estimate once you change the altitude by more than 300 m (about 1000 ft). A pressure too high or too low for the altitude is questioned. With a pressure typed, you can leave the altitude blank.",
      },
    ],
  },
  windReadingGuide: {
    title: "Reading the wind",
    summary: "Judge its speed, then how much of it blows across the shot.",
    sections: [
      {
        heading: "Speed",
        body: "A meter reads only where you stand, so look downrange too. 1 m/s is about 2.2 mph. These signs are from the Beaufort scale:",
        rows: [
          { label: "Smoke drifts", value: "1 m/s" },
          { label: "Leaves rustle", value: "2 to 3 m/s" },
          { label: "Twigs keep moving", value: "4 to 5 m/s" },
          { label: "Dust lifts", value: "6 to 8 m/s" },
          { label: "Small trees sway", value: "8 to 11 m/s" },
        ],
      },
      {
        heading: "Direction",
        body: "Put the target at 12 o'clock and name the hour the wind comes from. Only the part that blows across the shot moves it sideways:",
        rows: [
          { label: "3 and 9", value: "Full value" },
          { label: "2, 4, 8 and 10", value: "87%" },
          { label: "1, 5, 7 and 11", value: "Half value" },
          { label: "6 and 12", value: "No drift" },
        ],
      },
      {
        heading: "Mirage",
        body: "Focus the scope short of the target. Mirage that boils straight up means little crosswind. It leans as the wind rises, and lies flat from about 5 m/s.",
      },
      {
        heading: "Bracket it",
        body: "Twice the crosswind gives twice the drift. Look up the lull and the gust in Wind Effect, and aim into the wind by an amount between the two. On live quarry, get closer if that bracket is wider than the kill zone.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
