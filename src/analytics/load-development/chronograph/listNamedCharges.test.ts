import { createComparison } from "../../../../test/factories/loadTest";
import { listNamedCharges } from "./listNamedCharges";

const listTexts = (seriesName, { charges }) =>
  listNamedCharges(seriesName, charges).map(({ variant }) => variant.text);

it.each([
  ["50m_MATCH", ["Match"]],
  ["match plus (indoors)", ["Match Plus"]],
  ["Lot 44", ["Lot 44"]],
  ["Lot 4417", []],
])("finds the named variants of %s", (seriesName, expected) => {
  expect(
    listTexts(seriesName, createComparison({ Match: {}, "Match Plus": {}, "Lot 44": {} })),
  ).toEqual(expected);
});

it.each([
  ["41.5gr CBTO 2,197", ["2.197"]],
  ["2.2 in", ["2.200"]],
  ["41.5gr", []],
])("finds the seating depths of %s", (seriesName, expected) => {
  const records = createComparison(
    { A: {}, B: {} },
    {
      variable: "seatingDepth",
      startDepth: { text: "2.2", unit: "in" },
      depthStep: { text: "-0.003", unit: "in" },
      fixedCharge: { text: "41.5", unit: "gr" },
    },
  );

  expect(listTexts(seriesName, records)).toEqual(expected);
});
