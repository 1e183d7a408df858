import { createFieldEntry } from "../../../test/factories/log";
import { calculateCullTotals } from "./calculateCullTotals";

const calculateTotals = (...entries) => calculateCullTotals(entries.map(createFieldEntry));

it("counts hits as taken, and hits and misses as shots", () => {
  expect(calculateTotals({}, {}, { outcome: "miss" }, { outcome: "observation" })).toMatchObject({
    takenCount: 2,
    shotCount: 3,
  });
});

it("takes the median distance of the shots across units", () => {
  const { medianDistanceM } = calculateTotals(
    { distance: { text: "100", unit: "yd" } },
    { distance: { text: "120", unit: "m" }, outcome: "miss" },
    { distance: { text: "900", unit: "m" }, outcome: "observation" },
    {},
  );

  // 100 yd are 91.44 m.
  expect(medianDistanceM).toBeCloseTo(105.72, 6);
});

it("has no median distance without a shot", () => {
  expect(calculateTotals().medianDistanceM).toBeUndefined();
});

it("totals each species whatever its case, with unnamed hits last", () => {
  const { speciesTotals } = calculateTotals(
    {},
    {},
    { species: "Fallow" },
    { species: "Red deer", sex: "male" },
    { species: "red  Deer", sex: "female" },
    { species: "Fox", outcome: "miss" },
  );

  expect(speciesTotals).toMatchObject([
    { species: "Red deer", takenCount: 2, maleCount: 1, femaleCount: 1 },
    { species: "Fallow", takenCount: 1, maleCount: 0, femaleCount: 0 },
    { species: undefined, takenCount: 2 },
  ]);
});

it("sums carcass weights across units", () => {
  const totals = calculateTotals(
    { carcassWeight: { text: "16", unit: "kg" } },
    { carcassWeight: { text: "100", unit: "lb" } },
    {},
  );

  expect(totals).toMatchObject({ weighedCount: 2, carcassWeightKg: expect.closeTo(61.359237, 6) });
});
