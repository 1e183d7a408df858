import { MATCH_LOAD, PELLET_LOAD } from "../../../dev/sample-data/sampleRifles";
import { listLoadQuestions, listRifleQuestions } from "./listQuestions";
import { addConfirmation } from "./plausibility";

const createQuantity = (label) => {
  const [text, unit] = label.split(" ");
  return { text, unit };
};

const listLikelyValues = (questions) => questions.map(({ likelyValue }) => likelyValue);

it.each([
  ["1.5 mm", ["1.5 in"]],
  ["0.0591 in", ["1.5 in"]],
  ["4.5 mm", ["45 mm"]],
  ["0 mm", []],
  ["10 mm", []],
  ["1.5 in", []],
])("suggests for a sight height of %s: %j", (height, expected) => {
  const questions = listRifleQuestions({ sightHeight: createQuantity(height) });

  expect(listLikelyValues(questions)).toEqual(expected.map(createQuantity));
});

it.each([
  ["780 m/s", ["780 fps"]],
  ["2559 fps", ["780 fps"]],
  ["780 fps", []],
  ["1500 fps", []],
  ["330 m/s", []],
])("suggests for a pellet at %s: %j", (velocity, expected) => {
  const questions = listLoadQuestions({ ...PELLET_LOAD, muzzleVelocity: createQuantity(velocity) });

  expect(listLikelyValues(questions)).toEqual(expected.map(createQuantity));
});

it.each([
  ["9.7 gr", "850 m/s", "9.7 g"],
  ["9.7 g", "850 m/s", undefined],
  ["17 gr", "2550 fps", undefined],
  ["8.44 gr", "780 fps", undefined],
])("suggests for a bullet of %s at %s: %s", (weight, velocity, expected) => {
  const questions = listLoadQuestions({
    ...MATCH_LOAD,
    dragModel: "G1",
    weight: createQuantity(weight),
    muzzleVelocity: createQuantity(velocity),
  });

  expect(questions[0]?.likelyValue).toEqual(expected && createQuantity(expected));
});

it("questions grams typed as grains before the G7 BC that they make implausible", () => {
  const questions = listLoadQuestions({ ...MATCH_LOAD, weight: createQuantity("11.3 gr") });

  expect(questions.map(({ field }) => field)).toEqual(["weight", "dragModel"]);
});

// 140 gr at .264 in has a sectional density of 0.287, so a form factor of 0.75 is a BC of .3826.
it.each([
  ["140 gr", ".264 in", ".382", []],
  ["140 gr", ".264 in", ".383", ["G1"]],
  ["140 gr", undefined, ".350", []],
  ["140 gr", undefined, ".646", ["G1"]],
  ["9.07 g", undefined, ".326", []],
  ["168 gr", undefined, ".462", ["G1"]],
  ["55 gr", undefined, ".243", ["G1"]],
])("suggests for %s, diameter %s, G7 BC %s: %j", (weight, diameter, bc, expected) => {
  const load = {
    ...MATCH_LOAD,
    bc,
    weight: createQuantity(weight),
    diameter: diameter && createQuantity(diameter),
  };

  expect(listLikelyValues(listLoadQuestions(load))).toEqual(expected);
});

it("questions the highest band of a multi-BC", () => {
  const load = { ...MATCH_LOAD, bcBands: [{ bc: ".240" }, { bc: ".505" }] };

  expect(listLoadQuestions(load)).toMatchObject([{ field: "dragModel", likelyValue: "G1" }]);
});

it("asks again only when a confirmed value changes", () => {
  const load = { ...MATCH_LOAD, bc: ".505" };
  const confirmations = addConfirmation(undefined, listLoadQuestions(load)[0]);

  expect(listLoadQuestions({ ...load, confirmations })).toEqual([]);
  expect(listLoadQuestions({ ...load, confirmations, bc: ".646" })).toHaveLength(1);
});
