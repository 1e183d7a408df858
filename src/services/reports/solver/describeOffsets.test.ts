import { SUPPRESSOR_OFFSET } from "../../../../dev/sample-data/sampleOffsets";
import { describeActiveOffsets, describeOffset } from "./describeOffsets";

const ACTIVE_SUPPRESSOR = { ...SUPPRESSOR_OFFSET, isActive: true };

it("names an offset with the side of each axis", () => {
  expect(describeOffset(SUPPRESSOR_OFFSET)).toBe("Suppressor: 0.3 MIL low, 0.2 right");
});

it("names the second unit only if it differs", () => {
  const offset = { ...SUPPRESSOR_OFFSET, horizontal: { text: "-0.5", unit: "MOA" } };

  expect(describeOffset(offset)).toBe("Suppressor: 0.3 MIL low, 0.5 MOA left");
});

it("prints no line while every offset is off", () => {
  expect(describeActiveOffsets({ offsets: [SUPPRESSOR_OFFSET] })).toBeUndefined();
});

it("prints the sum of the active offsets", () => {
  const coldBore = {
    ...ACTIVE_SUPPRESSOR,
    name: "Cold bore",
    vertical: { text: "0.1", unit: "MIL" },
    horizontal: { text: "-0.2", unit: "MIL" },
  };

  expect(describeActiveOffsets({ offsets: [ACTIVE_SUPPRESSOR, coldBore] })).toBe(
    "Includes Suppressor + Cold bore: 0.2 MIL low.",
  );
});
