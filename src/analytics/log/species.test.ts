import { createFieldEntry } from "../../../test/factories/log";
import { listSpecies } from "./species";

it("lists each species once, latest first and in its latest spelling", () => {
  const entries = [
    ["2024", "roe"],
    ["2026", "Roe"],
    ["2027", undefined],
    ["2025", "Fallow"],
    ["2023", "Roe"],
  ].map(([year, species]) => createFieldEntry({ time: `${year}-06-01T12:00:00.000Z`, species }));

  expect(listSpecies(entries)).toEqual(["Roe", "Fallow"]);
});
