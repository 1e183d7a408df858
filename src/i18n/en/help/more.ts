import type { HelpArticle } from "../../helpArticle";

export const moreArticles = {
  settings: {
    title: "Settings",
    summary: "Choose your units and a theme for the light you shoot in.",
    sections: [
      {
        heading: "Units",
        body: "The unit setting applies to calculated figures, the solver's inputs and new forms. What you saved keeps the unit you typed it in.",
      },
      {
        heading: "Themes",
        body: "Phosphor suits most light. Daylight is easiest to read in the sun. Night is red, to spare your eyes at dusk.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
