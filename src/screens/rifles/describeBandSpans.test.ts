import { describeBandSpans } from "./describeBandSpans";

const createBand = (text) => ({ threshold: text && { text, unit: "fps" } });

it.each([
  [["2800"], ["Every velocity"]],
  [
    ["2800", undefined],
    ["2800 fps and faster", "0 to 2800 fps"],
  ],
  [
    ["1800", "2800", "1200"],
    ["1800 fps to 2800 fps", "2800 fps and faster", "0 to 1800 fps"],
  ],
])("describes the thresholds %j", (thresholds, expected) => {
  expect(describeBandSpans(thresholds.map(createBand))).toEqual(expected);
});
