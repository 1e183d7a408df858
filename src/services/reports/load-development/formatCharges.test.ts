import { createLoadTest } from "../../../../test/factories/loadTest";
import { formatChargeList } from "./formatCharges";

it.each([
  [[0, 1, 2], "41.0, 41.3, 41.6 gr"],
  [[0, 2, 3, 4, 5], "41.0, 41.6–42.5 gr"],
  [[0, 1, 3, 4], "41.0, 41.3, 41.9, 42.2 gr"],
])("lists the charges at indexes %j as %s", (indexes, expected) => {
  const { charges } = createLoadTest({ charges: Array(6).fill({}) });

  expect(formatChargeList(indexes.map((index) => charges[index]))).toBe(expected);
});
