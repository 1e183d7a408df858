import { ALTITUDE_RULE, DISTANCE_RULE, parseQuantity } from "../../../validation";
import { migrateValue } from "./migrateValue";

it("keeps an altitude that version 1 converted from 10 ft", () => {
  const { altitude } = migrateValue("solverDraft", { altitude: { text: "3.048", unit: "m" } }, 1);

  expect(parseQuantity(altitude, ALTITUDE_RULE).value).toBe(3.048);
});

it("leaves a padded quantity and a small length unchanged", () => {
  const zero = { distance: { text: "9.1440", unit: "m" }, height: { text: "1.500", unit: "in" } };

  expect(migrateValue("zeros", zero, 1)).toMatchObject(zero);
});

it.each([
  ["fieldEntries", "distance"],
  ["loadTests", "distance"],
  ["venues", "maximumDistance"],
  ["zeros", "distance"],
])("keeps %s with a %s of 10 yd in metres editable", (section, key) => {
  const record = migrateValue(section, { [key]: { text: "9.144", unit: "m" } }, 1);

  expect(parseQuantity(record[key], DISTANCE_RULE).value).toBe(9.144);
});
