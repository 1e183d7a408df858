import { createAlignment } from "../../../test/factories/photoMeasurement";
import { applySessionMeasurement, summariseSessionGroup } from "./sessionMeasurements";

const EMPTY_GROUP = {
  distance: { text: "100", unit: "yd" },
  shotCount: "5",
  size: { text: "", unit: "in" },
};

const createMeasurement = (...heightsMm) => ({
  alignment: createAlignment(),
  impacts: heightsMm.map((y) => (y === undefined ? undefined : { x: 0, y })),
});

const MEASURED_GROUP = applySessionMeasurement(EMPTY_GROUP, createMeasurement(0, undefined, 25.5));

it("fills the size in the unit of its field and counts the holes", () => {
  expect(MEASURED_GROUP).toMatchObject({ shotCount: "2", size: { text: "1.00", unit: "in" } });
});

it("keeps a typed shot count while the number of holes is the same", () => {
  const group = { ...MEASURED_GROUP, shotCount: "3" };

  expect(applySessionMeasurement(group, createMeasurement(0, 50.8))).toMatchObject({
    shotCount: "3",
    size: { text: "2.00" },
  });
});

it("keeps the fields when every hole is removed", () => {
  expect(applySessionMeasurement(MEASURED_GROUP, createMeasurement())).toEqual({
    ...MEASURED_GROUP,
    photoMeasurement: undefined,
  });
});

it.each([
  ["an empty size", EMPTY_GROUP, false],
  ["a rounded measured size", MEASURED_GROUP, false],
  ["a converted measured size", { ...MEASURED_GROUP, size: { text: "25.4", unit: "mm" } }, false],
  ["a size without a photo", { ...EMPTY_GROUP, size: { text: "1", unit: "in" } }, true],
  ["an overwritten size", { ...MEASURED_GROUP, size: { text: "1.05", unit: "in" } }, true],
])("tells whether %s was typed", (_description, group, expected) => {
  expect(summariseSessionGroup(group).hasTypedSize).toBe(expected);
});
