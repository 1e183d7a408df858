import { createChargesAtHeights, createLoadTest } from "../../../../test/factories/loadTest";
import { getDisplayUnits } from "../../../units/unitSystem";
import { listResultCharts } from "./listResultCharts";

const listCharts = (charges, units = getDisplayUnits({ unitSystem: "metric" })) =>
  listResultCharts(createLoadTest({ charges }), units);

it.each([
  [[], []],
  [[{ velocity: 800 }], ["Velocity"]],
  [[{ impact: [0, 0] }], ["Impact height"]],
  [
    [{ impact: [0, 0] }, { impact: [3, 4] }],
    ["Groups", "Impact height"],
  ],
])("leaves out the charts that the shots %j cannot fill", (shots, expected) => {
  expect(listCharts([{ shots }]).map(({ title }) => title)).toEqual(expected);
});

it("plots the charges that have a value, in the display unit", () => {
  const [chart] = listCharts(
    createChargesAtHeights([0, undefined, 50.8]),
    getDisplayUnits({ unitSystem: "imperial" }),
  );

  expect(chart.series[0].points).toEqual([
    { x: 41, y: 0 },
    { x: 41.6, y: expect.closeTo(2, 9) },
  ]);
});

it("ends the charge axis at the last charge with a shot", () => {
  const records = createLoadTest({ charges: [{}, { shots: [{ velocity: 800 }] }, {}, {}] });

  const [chart] = listResultCharts(records, getDisplayUnits({ unitSystem: "metric" }));

  expect(chart.axes.xTickValues).toEqual([41, 41.3]);
});

it("plots a misloaded charge in the order of its weight", () => {
  const charges = createChargesAtHeights([0, 1, 2]);
  charges[0].weight = { text: "41.5", unit: "gr" };

  expect(listCharts(charges)[0].series[0].points.map(({ x }) => x)).toEqual([41.3, 41.5, 41.6]);
});
