import { findExcerpt } from "./articleText";

const ARTICLE = {
  title: "Turrets",
  summary: "How a scope adjusts.",
  sections: [
    {
      heading: "Clicks",
      body: "A click moves the impact. One click is 0.25 MOA.\n\nCount them.",
      rows: [{ label: "At 100 m", value: "7 mm" }],
    },
  ],
};

it.each([
  [["click"], "A click moves the impact."],
  [["click", "moa"], "One click is 0.25 MOA."],
  [["mm"], "At 100 m: 7 mm"],
  [["turrets"], "How a scope adjusts."],
])("for the terms %j returns %j", (terms, expected) => {
  expect(findExcerpt(ARTICLE, terms)).toBe(expected);
});
