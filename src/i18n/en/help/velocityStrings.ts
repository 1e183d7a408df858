import type { HelpArticle } from "../../helpArticle";

export const velocityStringArticles = {
  velocityStringList: {
    title: "Velocity strings",
    summary: "Keep each load's chronograph sessions.",
    sections: [
      {
        heading: "What a string is",
        body: "A string is 2 to 500 shots of one load over a chronograph. Load Dev lists them all, newest first, and each load's page lists its own.",
      },
      {
        heading: "Adding one",
        body: "New string lets you type the readings. Import reads them from your chronograph's file, and lets you check them and choose the load before you save.",
      },
    ],
    definedTerms: ["velocity string"],
    linkedIds: ["velocityStringEditor", "velocityString"],
  },
  velocityStringEditor: {
    title: "Entering a string",
    summary: "Type, paste or import the readings of one load.",
    sections: [
      {
        heading: "Typing",
        body: "Type a reading and tap the plus. The keyboard stays open for the next one. You can also paste a list. Tap a reading to correct or remove it.",
      },
      {
        heading: "The unit",
        body: "Tap the unit to switch between m/s and fps. It applies to every reading, and their digits stay as they are.",
      },
      {
        heading: "Importing",
        body: "Import chronograph is offered until the string has a reading. The date comes from the file if it has one. Missed shots and impossible readings are skipped, and you are told how many.",
      },
      {
        heading: "Temperature",
        body: "It is optional, but only strings that have one count towards the powder's sensitivity. Rounds left in the sun or a hot chamber are warmer than the air.",
      },
    ],
    linkedIds: ["chronographImport", "velocityString"],
  },
  velocityString: {
    title: "Reading a string",
    summary: "What its figures mean, and how to put them into the load.",
    sections: [
      {
        heading: "The figures",
        body: "The ± after the average and the range after the SD are 90% intervals: where the load's real figure probably lies. Both narrow with more shots. ES is the fastest shot less the slowest. The energy is that of the average at the muzzle.",
      },
      {
        heading: "Leaving a reading out",
        body: "Tap a reading to leave it out of every figure, and again to count it. It stays in the string, and is hollow in the plot. Do this for a misread or a fouler, not because a shot spoils the SD.",
      },
      {
        heading: "Updating the load",
        body: "Use as muzzle velocity gives the load this average and its temperature, in place of a typed, advertised or trued figure. It asks first if a reading looks wrong, or the average is far from the load's velocity. Undo brings all of that back. It stays on this string until the load's velocity or powder figures are changed some other way.",
      },
      {
        heading: "Warm and cold days",
        body: "With strings at least 10 °C (18 °F) apart, a line is fitted through all their shots. Its slope is offered as the powder sensitivity only if scatter alone would give one as steep less than 1 time in 20. Use the same lot and chronograph for each string, as any other change looks like temperature.",
      },
    ],
    linkedIds: ["velocityStringEditor"],
  },
} satisfies Record<string, HelpArticle>;
