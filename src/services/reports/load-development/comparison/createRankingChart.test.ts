import { createCircularGroup, createComparison } from "../../../../../test/factories/loadTest";
import { getDisplayUnits } from "../../../../units/unitSystem";
import { createRankingChart } from "./createRankingChart";

const UNITS = getDisplayUnits({ unitSystem: "imperial" });
const createVariant = (...velocities) => ({ shots: velocities.map((velocity) => ({ velocity })) });

it("ranks velocity SD in the user's unit", () => {
  const records = createComparison({
    A: createVariant(790, 800, 810),
    B: createVariant(797, 800, 803),
  });

  expect(createRankingChart(records, "velocityDeviation", UNITS).rows).toMatchObject([
    { name: "B", value: expect.closeTo(9.84) },
    { name: "A", value: expect.closeTo(32.81) },
  ]);
});

// A variance ratio of 4 among 6 pairs needs 17 shots, which rounds up to 20.
it("says what is proven, how many shots would settle a pair, and which pair is too close", () => {
  const [A, B, C, D] = [3, 3.1, 6, 12].map(createCircularGroup);

  expect(
    createRankingChart(createComparison({ A, B, C, D }), "meanRadius", UNITS).findings[0],
  ).toEqual({
    name: "A",
    text: "Tighter than D. It would take about 20 shots each to tell it from C. Too close to B to settle with 200 shots each.",
  });
});
