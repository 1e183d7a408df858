import { SAMPLE_RECIPE } from "../../dev/sample-data/sampleRecipe";
import { MATCH_LOAD, MATCH_RIFLE } from "../../dev/sample-data/sampleRifles";

/** The object in a version 1 rifle file: the rifle and load of `addProfile`, with a recipe. */
export const createRifleFile = ({ load, ...overrides } = {}) => ({
  format: "boreline-rifle",
  version: 1,
  rifle: MATCH_RIFLE,
  loads: [{ ...MATCH_LOAD, recipe: SAMPLE_RECIPE, ...load }],
  ...overrides,
});
