import { fromByteArray } from "base64-js";
import { range } from "d3-array";

import { createFakeFileSystem } from "../../../../dev/fakes/fakeFileSystem";
import { createFitFile } from "../../../../test/factories/fitFile";
import { readChronographFiles } from "./readChronographFiles";

/** One FIT file for each list of velocities, named after its index. */
const createDocuments = (...velocityLists) => {
  const fileSystem = createFakeFileSystem();
  const documents = velocityLists.map((velocitiesMps, index) => {
    const fileName = `${index}.fit`;
    const temporaryUri = fileSystem.getCacheUri(fileName);
    fileSystem.writeBase64(temporaryUri, fromByteArray(createFitFile(velocitiesMps)));
    return { temporaryUri, fileName };
  });
  return { fileSystem, documents };
};

it("reads the other files if one is refused, and names that one", async () => {
  const { fileSystem, documents } = createDocuments([800], []);

  expect(await readChronographFiles(fileSystem, documents)).toMatchObject({
    files: [{ fileName: "0.fit" }],
    refusals: [expect.stringMatching(/^“1.fit” was skipped. This FIT file has no shots/)],
  });
});

it("refuses an oversized file without reading it", async () => {
  const { fileSystem, documents } = createDocuments([800]);
  jest.spyOn(fileSystem, "getByteCount").mockReturnValue(11 * 1024 * 1024);
  const readBytes = jest.spyOn(fileSystem, "readBytes");

  await expect(readChronographFiles(fileSystem, documents)).rejects.toThrow("over the 10 MB limit");
  expect(readBytes).not.toHaveBeenCalled();
});

it("refuses more than 50 files", async () => {
  const { fileSystem, documents } = createDocuments(...range(51).map(() => [800]));

  await expect(readChronographFiles(fileSystem, documents)).rejects.toThrow(
    "Choose at most 50 files at a time.",
  );
});
