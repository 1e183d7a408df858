import { MATCH_LOAD } from "../../../../dev/sample-data/sampleRifles";
import { describeLoad } from "./describeLoad";

it.each([
  [{ text: "0", unit: "mm" }, "zero 100 m"],
  [{ text: "1.5", unit: "in" }, "zero 1.5 in high at 100 m"],
  [{ text: "-12", unit: "mm" }, "zero 12 mm low at 100 m"],
])("describes a zero height of %j as %j", (height, expectedText) => {
  expect(describeLoad(MATCH_LOAD, { ...MATCH_LOAD.zero, height })).toBe(
    `175 gr · 850 m/s · ${expectedText}`,
  );
});
