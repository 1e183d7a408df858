import { SAMPLE_RECIPE } from "../../../../dev/sample-data/sampleRecipe";
import { MATCH_LOAD, MATCH_RIFLE } from "../../../../dev/sample-data/sampleRifles";
import { createBoxLabel } from "./createBoxLabel";
import { createBoxLabelReport } from "./createBoxLabelReport";

it("prints ten labels with the recipe as text", () => {
  const load = { ...MATCH_LOAD, recipe: { ...SAMPLE_RECIPE, powder: "<s>N140" } };

  const { markup } = createBoxLabelReport(createBoxLabel({ load, rifle: MATCH_RIFLE }), "a4").body;

  expect(markup.match(/41\.6 gr/g)).toHaveLength(10);
  expect(markup.match(/&#60;s&#62;N140/g)).toHaveLength(10);
});
