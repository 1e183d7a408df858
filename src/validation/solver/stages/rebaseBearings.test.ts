import { rebaseBearings } from "./rebaseBearings";

it.each([
  { texts: ["", "30", "-20"], expected: ["", "30", "-20"] },
  { texts: ["30", "", "30", "-20"], expected: ["", "-30", "", "-50"] },
  { texts: ["-170", "170"], expected: ["", "-20"] },
  { texts: ["170", "-170"], expected: ["", "20"] },
  { texts: ["12,5", "east", ""], expected: ["", "east", "-12.5"] },
])("rebases $texts to $expected", ({ texts, expected }) => {
  const bearings = rebaseBearings(texts.map((text) => ({ text, unit: "°" })));

  expect(bearings.map(({ text }) => text)).toEqual(expected);
});
