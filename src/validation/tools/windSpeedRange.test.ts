import { parseWindSpeedRange, updateWindSpeedRange } from "./windSpeedRange";

it("converts both bounds when the unit of one changes", () => {
  const range = { start: "5", end: "10", unit: "m/s" };

  expect(updateWindSpeedRange(range, "end", { text: "36", unit: "km/h" })).toEqual({
    start: "18",
    end: "36",
    unit: "km/h",
  });
});

it("keeps the default range round when its unit changes", () => {
  const range = { start: "2", end: "10", unit: "m/s" };

  expect(updateWindSpeedRange(range, "end", { text: "22.37", unit: "mph" })).toEqual({
    start: "5",
    end: "25",
    unit: "mph",
  });
});

it("reads a decimal comma", () => {
  expect(parseWindSpeedRange({ start: "2,5", end: "10", unit: "m/s" }).range.start).toBe("2.5");
});

it("keeps a speed that is pasted into the default range with another unit", () => {
  expect(
    updateWindSpeedRange({ start: "2", end: "10", unit: "m/s" }, "end", {
      text: "30 km/h",
      unit: "km/h",
    }),
  ).toEqual({ start: "7.2", end: "30 km/h", unit: "km/h" });
});
