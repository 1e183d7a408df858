import { getDocumentAsync } from "expo-document-picker";

import { deviceDocumentPicker } from "./deviceDocumentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("returns a cached copy of a file of any type", async () => {
  const uri = "file:///cache/DocumentPicker/1.json";
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "backup.json" }] });

  expect(await deviceDocumentPicker.pickDocument()).toEqual({
    temporaryUri: uri,
    fileName: "backup.json",
  });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

it("returns undefined on cancel", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocument()).toBeUndefined();
});
