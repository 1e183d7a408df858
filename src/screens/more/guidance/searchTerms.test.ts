import { splitAtTerms } from "./searchTerms";

it("marks whole words in any case", () => {
  expect(splitAtTerms("A Zero, once zeroed.", ["zero"])).toEqual([
    { text: "A ", isMatch: false },
    { text: "Zero", isMatch: true },
    { text: ", once zeroed.", isMatch: false },
  ]);
});

it("returns one segment when there are no terms", () => {
  expect(splitAtTerms("A zero.", [])).toEqual([{ text: "A zero.", isMatch: false }]);
});
