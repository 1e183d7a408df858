import { File } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Linking, Platform } from "react-native";

import { deviceFileSystem as fileSystem } from "./deviceFileSystem";
import { deviceIncomingFiles } from "./deviceIncomingFiles";

jest.mock("expo-sharing", () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));

const INBOX_URI = fileSystem.getDocumentUri("Inbox");
const INBOX_FILE_URI = fileSystem.getDocumentUri("Inbox", "range log.csv");
const CONTENT_URI = "content://com.example.files/document/42";
const DESTINATION_URI = fileSystem.getCacheUri("incoming", "copy");

const listReportedUris = async (launchUrl, laterUrls = []) => {
  const uris = [];
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(launchUrl);
  const addListener = jest.spyOn(Linking, "addEventListener");
  deviceIncomingFiles.subscribe((uri) => uris.push(uri));
  await jest.runAllTimersAsync();
  for (const url of laterUrls) addListener.mock.lastCall[1]({ url });
  return uris;
};

afterEach(() => {
  fileSystem.deleteDirectory(INBOX_URI);
  fileSystem.deleteFile(DESTINATION_URI);
});

describe("on iOS", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "ios"));

  it("reports the launch file and later files, but no other URL", async () => {
    const laterUrls = ["app.boreline://expo-sharing", `${INBOX_URI}/next.fit`];

    expect(await listReportedUris(INBOX_FILE_URI, laterUrls)).toEqual([
      INBOX_FILE_URI,
      laterUrls[1],
    ]);
  });

  it("deletes the inbox files of an earlier launch", async () => {
    fileSystem.writeBase64(INBOX_FILE_URI, "AQID");
    fileSystem.writeBase64(`${INBOX_URI}/earlier.csv`, "AQID");

    await listReportedUris(INBOX_FILE_URI);

    expect(fileSystem.listEntryNames(INBOX_URI)).toEqual(["range log.csv"]);
  });

  it("takes a copied file out of the inbox", async () => {
    fileSystem.writeBase64(INBOX_FILE_URI, "AQID");

    await deviceIncomingFiles.copyFile(INBOX_FILE_URI, DESTINATION_URI);

    expect(await fileSystem.readBase64(DESTINATION_URI)).toBe("AQID");
    expect(fileSystem.listEntryNames(INBOX_URI)).toEqual([]);
  });
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
    getSharedPayloads.mockReturnValue([]);
  });

  it("reports the content URI of a VIEW intent, but no file URI", async () => {
    expect(await listReportedUris(CONTENT_URI, [INBOX_FILE_URI])).toEqual([CONTENT_URI]);
  });

  it("reports the stream of a SEND intent, and clears that intent", async () => {
    getSharedPayloads.mockReturnValue([
      { value: CONTENT_URI, shareType: "text", mimeType: "text/csv" },
    ]);

    expect(await listReportedUris("app.boreline://expo-sharing")).toEqual([CONTENT_URI]);
    expect(clearSharedPayloads).toHaveBeenCalled();
  });

  it("reports a SEND intent that arrived before JavaScript ran, without a URL", async () => {
    getSharedPayloads.mockReturnValue([{ value: CONTENT_URI }]);

    expect(await listReportedUris(null)).toEqual([CONTENT_URI]);
  });

  it("ignores a shared link", async () => {
    getSharedPayloads.mockReturnValue([{ value: "https://example.com/log.csv", shareType: "url" }]);

    expect(await listReportedUris(null, ["app.boreline://expo-sharing"])).toEqual([]);
  });

  it("reads the stream of a pipe, for which `copy` writes an empty file", async () => {
    fileSystem.writeBase64(INBOX_FILE_URI, "AQID");
    jest
      .spyOn(File.prototype, "copy")
      .mockImplementationOnce(async (destination) => destination.create());

    await deviceIncomingFiles.copyFile(INBOX_FILE_URI, DESTINATION_URI);

    expect(await fileSystem.readBase64(DESTINATION_URI)).toBe("AQID");
  });

  it("leaves the source of a copy in place", async () => {
    fileSystem.writeBase64(INBOX_FILE_URI, "AQID");

    await deviceIncomingFiles.copyFile(INBOX_FILE_URI, DESTINATION_URI);

    expect(await fileSystem.readBase64(DESTINATION_URI)).toBe("AQID");
    expect(new File(INBOX_FILE_URI).exists).toBe(true);
  });
});
