import { Directory } from "expo-file-system";

import { deviceFileSaver } from "./deviceFileSaver";
import { deviceFileSystem as fileSystem } from "./deviceFileSystem";

const SOURCE_URI = fileSystem.getCacheUri("exports", "backup.json");
const DIRECTORY_URI = fileSystem.getDocumentUri("picked");

const mockPickerError = (code) =>
  jest
    .spyOn(Directory, "pickDirectoryAsync")
    .mockRejectedValue(Object.assign(new Error(code), { code }));

beforeEach(() => {
  fileSystem.writeBase64(SOURCE_URI, "AQID");
  new Directory(DIRECTORY_URI).create();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(new Directory(DIRECTORY_URI));
});

afterEach(() => fileSystem.deleteDirectory(DIRECTORY_URI));

it("copies the file into the picked directory", async () => {
  expect(await deviceFileSaver.saveFile(SOURCE_URI)).toBe(true);
  expect(await fileSystem.readBase64(`${DIRECTORY_URI}/backup.json`)).toBe("AQID");
});

it("rejects instead of replacing a file of the same name", async () => {
  fileSystem.writeBase64(`${DIRECTORY_URI}/backup.json`, "AAAA");

  await expect(deviceFileSaver.saveFile(SOURCE_URI)).rejects.toThrow(/exists/);
});

it.each(["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"])(
  "treats the rejection %s as a cancellation",
  async (code) => {
    mockPickerError(code);

    expect(await deviceFileSaver.saveFile(SOURCE_URI)).toBe(false);
  },
);
