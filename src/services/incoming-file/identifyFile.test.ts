import { createFakeFileSystem } from "../../../dev/fakes/fakeFileSystem";
import { GARMIN_HEADER } from "../../../test/factories/chronographFile";
import { identifyFile } from "./identifyFile";

const URI = "file:///cache/incoming/file";

const identifyContent = (content) => {
  const fileSystem = createFakeFileSystem();
  fileSystem.writeBase64(URI, Buffer.from(content).toString("base64"));
  return identifyFile(fileSystem, URI);
};

it.each([
  ['{"format":"boreline-backup","schemaVersion":2', "backup"],
  ['\uFEFF{\n  "chargeResults": [', "backup"],
  ['{ "version": 1, "format": "boreline-rifle" }', "rifle"],
  ["Date;Rounds\n03/08/2025;850", "sessions"],
  [`${GARMIN_HEADER}\n1,2701.5,0,2268,10:45:05,`, "chronograph"],
  [`${GARMIN_HEADER}\n1,27O1,0,2268,10:45:05,`, "chronograph"],
  ["851\n848\n853", "chronograph"],
  ["Dear member,\nthe range is closed.", undefined],
])("identifies %j as %s", async (content, kind) => {
  expect(await identifyContent(content)).toBe(kind);
});

it("names the cause for an XLS workbook", async () => {
  await expect(identifyContent([0xd0, 0xcf, 0x11, 0xe0])).rejects.toMatchObject({
    code: "legacyWorkbook",
  });
});

it("names the row limit for a long log, not the size limit of a chronograph file", async () => {
  const text = `Date,Rounds,Notes\n${`2025-03-08,20,${"x".repeat(50)}\n`.repeat(20_001)}`;

  await expect(identifyContent(text)).rejects.toMatchObject({ code: "tooManyRows" });
});
