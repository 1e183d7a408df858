import { deviceFileSystem as fileSystem } from "./deviceFileSystem";

// These tests run on the in-memory native module that expo-file-system ships for Jest.

const getUri = (...segments) => fileSystem.getDocumentUri("test", ...segments);
const readText = async (uri) => Buffer.from(await fileSystem.readBytes(uri)).toString();

afterEach(() => fileSystem.deleteDirectory(getUri()));

it("appends UTF-8 text to a file in a new directory", async () => {
  fileSystem.appendText(getUri("new", "a.txt"), "15 ");
  fileSystem.appendText(getUri("new", "a.txt"), "°C");

  expect(await readText(getUri("new", "a.txt"))).toBe("15 °C");
  expect(fileSystem.getByteCount(getUri("new", "a.txt"))).toBe(6);
});

it("replaces the content of a file with decoded base64", async () => {
  fileSystem.appendText(getUri("a.jpg"), "previous");

  fileSystem.writeBase64(getUri("a.jpg"), "AQID");

  expect([...(await fileSystem.readBytes(getUri("a.jpg")))]).toEqual([1, 2, 3]);
  expect(await fileSystem.readBase64(getUri("a.jpg"))).toBe("AQID");
});

it("reads chunks until an empty one", () => {
  fileSystem.writeBase64(getUri("a.jpg"), "AQID");
  const reader = fileSystem.openReader(getUri("a.jpg"));

  const chunks = Array.from({ length: 3 }, () => [...reader.readBytes(2)]);
  reader.close();

  expect(chunks).toEqual([[1, 2], [3], []]);
});

it("encodes a name in its URI and lists it decoded", () => {
  fileSystem.appendText(getUri("load #1.pdf"), "text");

  expect(getUri("load #1.pdf")).toMatch(/\/test\/load%20%231\.pdf$/);
  expect(fileSystem.listEntryNames(getUri())).toEqual(["load #1.pdf"]);
});

it("moves a file over an existing one", async () => {
  fileSystem.appendText(getUri("source.txt"), "new");
  fileSystem.appendText(getUri("reports", "a.txt"), "old");

  await fileSystem.moveFile(getUri("source.txt"), getUri("reports", "a.txt"));

  expect(await readText(getUri("reports", "a.txt"))).toBe("new");
  expect(fileSystem.listEntryNames(getUri())).toEqual(["reports"]);
});

it("treats a missing entry as empty", () => {
  fileSystem.deleteFile(getUri("missing"));
  fileSystem.deleteDirectory(getUri("missing"));

  expect(fileSystem.getByteCount(getUri("missing"))).toBeUndefined();
  expect(fileSystem.listEntryNames(getUri("missing"))).toEqual([]);
});

it("reports the free space of the volume", () => {
  expect(fileSystem.getAvailableByteCount()).toBe(500_000_000);
});
