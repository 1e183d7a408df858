import { createFileName } from "./createFileName";

it.each([
  ["OCW · Match rifle .308 · 9 Jan 2027", "OCW-Match-rifle-308-9-Jan-2027.pdf"],
  ["Büchse 6.5×55", "Büchse-6.5-55.pdf"],
  ['../<b>N140 & "co"%2F', "b-N140-co-2F.pdf"],
  ["?!", "Boreline.pdf"],
  ["x".repeat(300), `${"x".repeat(60)}.pdf`],
])("names the title %s", (title, expected) => {
  expect(createFileName(title, "pdf")).toBe(expected);
});
