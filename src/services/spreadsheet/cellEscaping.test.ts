import { assert, constantFrom, property, string } from "fast-check";

import { escapeCellText, unescapeCellText } from "./cellEscaping";

it.each([
  "=1+1",
  "+2 clicks",
  "-1 MOA",
  "@range",
  "\t=1+1",
  ".308",
  "30-06",
  "1/2",
  "0042",
  "12E3",
])("escapes %j", (text) => {
  expect(escapeCellText(text)).toBe(`'${text}`);
});

it.each(["Zero held", ".308 Win", "175 gr match", "42", "'til dusk"])(
  "leaves %j unchanged",
  (text) => {
    expect(escapeCellText(text)).toBe(text);
  },
);

it("restores any escaped text", () => {
  assert(
    property(string({ unit: constantFrom(..."'=-.01a ") }), (text) => {
      expect(unescapeCellText(escapeCellText(text))).toBe(text);
    }),
  );
});
