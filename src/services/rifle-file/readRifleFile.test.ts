import { createFakeFileSystem } from "../../../dev/fakes/fakeFileSystem";
import { createRifleFile } from "../../../test/factories/rifleFile";
import { readRifleFile } from "./readRifleFile";

const createText = (overrides) => JSON.stringify(createRifleFile(overrides));

const readText = (text) => {
  const fileSystem = createFakeFileSystem();
  const temporaryUri = fileSystem.getCacheUri("picked.json");
  fileSystem.appendText(temporaryUri, text);
  return readRifleFile(fileSystem, { temporaryUri, fileName: "picked.json" });
};

it.each([
  ["as written", createText()],
  [
    "reformatted, with a byte order mark",
    `\ufeff${JSON.stringify(createRifleFile(), null, 2).replaceAll("\n", "\r\n")}\r\n`,
  ],
  [
    "with ids and unknown keys, which it drops",
    createText({ extra: 1, load: { id: "load-1", rifleId: "rifle-1" } }),
  ],
])("reads a file %s", async (_title, text) => {
  const { rifle, loads } = createRifleFile();

  expect(await readText(text)).toEqual({ rifle, loads });
});

it.each([
  ["an empty file", "otherFormat", ""],
  ["a table", "otherFormat", "Shot,Velocity\n1,850"],
  ["other JSON", "otherFormat", '{"format":"other"}'],
  ["a backup", "backup", '{"format":"boreline-backup","schemaVersion":2}'],
  ["a later version", "newer", createText({ version: 2, rifle: null })],
  ["a truncated file", "damaged", createText().slice(0, 200)],
  ["a file without a version", "damaged", createText({ version: undefined })],
  ["a BC out of range", "damaged", createText({ load: { bc: "25" } })],
  ["a load without a BC", "damaged", createText({ load: { bc: undefined } })],
  ["a load without a zero", "damaged", createText({ load: { zero: undefined } })],
  ["a file above 250 KB", "tooLarge", createText().padEnd(250_001)],
])("refuses %s as %s", async (_title, code, text) => {
  await expect(readText(text)).rejects.toMatchObject({ code });
});
