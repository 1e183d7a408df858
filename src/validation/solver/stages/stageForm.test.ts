import { createTarget } from "../../../../test/factories/stage";
import { getDisplayUnits } from "../../../units/unitSystem";
import { createStageForm, stageFormSchema } from "./stageForm";

const parseTargets = (targets) =>
  stageFormSchema.safeParse(
    createStageForm({ name: "Stage 1", targets }, getDisplayUnits({ unitSystem: "metric" })),
  );

it("drops blank rows", () => {
  const { data } = parseTargets([createTarget(300), {}, createTarget(450), {}]);

  expect(data.targets).toEqual([createTarget(300), createTarget(450)]);
});

it.each([
  ["the first row", [{}, createTarget(300)], 0],
  ["a row with a name", [createTarget(300), { name: "Gong" }], 1],
])("requires the distance of %s", (_, targets, index) => {
  expect(parseTargets(targets).error.issues).toMatchObject([
    { path: ["targets", index, "distance"], message: "Enter a distance." },
  ]);
});

it("refuses a bearing past half a circle", () => {
  const { error } = parseTargets([createTarget(300), createTarget(400, { bearing: 270 })]);

  expect(error.issues).toMatchObject([{ message: "Enter a bearing from -180 to 180°." }]);
});

it("starts a target in the user's units", () => {
  expect(createStageForm({}, getDisplayUnits({ unitSystem: "imperial" })).targets).toMatchObject([
    { distance: { unit: "yd" }, crossingSpeed: { unit: "mph" } },
  ]);
});
