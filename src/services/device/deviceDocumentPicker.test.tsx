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

it("returns a copy of each of several files", async () => {
  const assets = [
    { uri: "file:///cache/DocumentPicker/1.fit", name: "first.fit" },
    { uri: "file:///cache/DocumentPicker/2.fit", name: "second.fit" },
  ];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  expect(await deviceDocumentPicker.pickDocuments()).toEqual([
    { temporaryUri: assets[0].uri, fileName: "first.fit" },
    { temporaryUri: assets[1].uri, fileName: "second.fit" },
  ]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ multiple: true }));
});

it("returns no files on cancel", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocumentPicker.pickDocuments()).toEqual([]);
});
