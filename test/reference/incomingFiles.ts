import assert from "node:assert/strict";
import { it } from "node:test";

import { createFakeFileSystem } from "../../dev/fakes/fakeFileSystem";
import { identifyFile } from "../../src/services/incoming-file/identifyFile";
import { readReferenceBytes, readReferenceJson } from "./referenceFiles";

const URI = "file:///cache/incoming/file";
const KINDS_BY_DIRECTORY = {
  chronograph: "chronograph",
  "garmin-fit": "chronograph",
  "session-logs": "sessions",
  "shot-marker": "shotMarker",
};

for (const [directory, kind] of Object.entries(KINDS_BY_DIRECTORY)) {
  for (const { file } of readReferenceJson(`${directory}/expected.json`).files) {
    it(`identifies ${file} as ${kind}`, async () => {
      const fileSystem = createFakeFileSystem();
      fileSystem.writeBase64(URI, readReferenceBytes(`${directory}/${file}`).toString("base64"));

      assert.equal(await identifyFile(fileSystem, URI), kind);
    });
  }
}
