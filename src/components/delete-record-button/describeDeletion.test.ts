import { describeDeletion } from "./describeDeletion";

it.each([
  [{ loads: 0, zeros: 0, tests: 0 }, "Tikka is deleted."],
  [{ loads: 1, zeros: 0, tests: 0 }, "Tikka is deleted with 1 load."],
  [{ loads: 2, zeros: 0, tests: 1 }, "Tikka is deleted with 2 loads and 1 test."],
  [{ loads: 2, zeros: 3, tests: 4 }, "Tikka is deleted with 2 loads, 3 zeros and 4 tests."],
])("lists only the non-zero counts of %j", (counts, expectedText) => {
  expect(describeDeletion("Tikka", counts)).toBe(expectedText);
});
