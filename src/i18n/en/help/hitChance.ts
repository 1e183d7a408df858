import type { HelpArticle } from "../../helpArticle";

export const hitChanceArticles = {
  hitChance: {
    title: "Hit chance",
    summary: "How likely your first shot is to hit, and which error costs you most.",
    sections: [
      {
        heading: "The figure",
        body: "It is the probability that the centre of your first shot lands on the target, in the solver's conditions. The range starts at the solver's; the dial tries another without changing it. The picture shows 200 likely shots: filled dots hit and hollow ones miss. \"90% out to\" is the longest distance at which 9 shots in 10 hit.",
      },
      {
        heading: "Target and errors",
        body: "Tap the target's row to choose a circle or a rectangle, and to say how well you know the crosswind and the range. ± means 19 times in 20: with 4 ±2 m/s, the true wind is outside 2 to 6 m/s for one shot in 20. The curve uses the same errors at every distance.",
      },
      {
        heading: "Your load's own figures",
        body: "The rifle's scatter comes from the groups in this load's sessions, and the SD from its velocity strings. A load made from a tested charge also has that charge's shots. Each says how many shots it rests on. Until there are any, type your average 5-shot group and your SD.",
      },
      {
        heading: "What makes you miss",
        body: "Each bar shows the percentage points you would gain if that one error were perfect. The errors overlap, so the points do not add up to 100.",
      },
      {
        heading: "What it assumes",
        body: "A true zero, a correct solution, dialled exactly, and a position as steady as the one your groups were shot from. Anything less lowers the odds, so treat the figure as a best case, above all on live quarry.",
      },
    ],
    linkedIds: ["huntingRange"],
  },
} satisfies Record<string, HelpArticle>;
