import type { Recipe } from "../../src/validation";

/** The components and figures are invented. They are not load data. */
export const SAMPLE_RECIPE: Recipe = {
  powder: "Powder A",
  powderLot: "8124",
  charge: { text: "41.6", unit: "gr" },
  primer: "Large rifle match",
  case: "Brass A",
  firingCount: 3,
  projectileLot: "2291",
  overallLength: { text: "2.810", unit: "in" },
  baseToOgive: { text: "2.197", unit: "in" },
  jump: { text: "0.020", unit: "in" },
};
