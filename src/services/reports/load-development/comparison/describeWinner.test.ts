import { createCircularGroup, createComparison } from "../../../../../test/factories/loadTest";
import { describeWinner } from "./describeWinner";

const [A, B, C] = [3, 4, 9].map(createCircularGroup);

it("separates proven differences from the rest", () => {
  expect(describeWinner(createComparison({ C, B, A }))).toMatchObject({
    value: { text: "A" },
    explanation: "Tighter than C. 10 shots each cannot tell it from B.",
  });
});

it("names no winner without a proven difference", () => {
  expect(describeWinner(createComparison({ A, B }))).toMatchObject({
    value: undefined,
    emptyText: "No clear winner",
  });
});

it("states no shot count if the groups differ in it", () => {
  const records = createComparison({ A, B: { shots: B.shots.slice(1) } });

  expect(describeWinner(records).explanation).toBe(
    "A grouped best this time. These shots cannot tell it from B.",
  );
});

it("says what is missing from a single group", () => {
  expect(describeWinner(createComparison({ A, B: {} })).explanation).toContain(
    "two variants each have two impacts",
  );
});

it("names a variant with pressure signs", () => {
  expect(
    describeWinner(createComparison({ A, C: { ...C, hasPressureSigns: true } })).warnings,
  ).toEqual(["Pressure signs with C."]);
});
