import { byteLength, fromByteArray, toByteArray } from "base64-js";

import type { FileSystem, KeyValueStore } from "../../src/services/device";
import { createMemoryKeyValueStore } from "./memoryKeyValueStore";

const joinUri = (rootUri: string, segments: string[]): string =>
  [rootUri, ...segments.map(encodeURIComponent)].join("/");

/** Keeps the base64 content of each file in `files`, under its URI. */
export const createFakeFileSystem = (
  files: KeyValueStore = createMemoryKeyValueStore(),
): FileSystem => {
  const readContent = (uri: string): string => {
    const base64 = files.getString(uri);
    if (base64 === undefined) throw new Error(`No file at uri ${uri}`);
    return base64;
  };
  const listDescendantUris = (directoryUri: string): string[] =>
    files.getAllKeys().filter((uri) => uri.startsWith(`${directoryUri}/`));

  return {
    getDocumentUri: (...segments) => joinUri("file:///documents", segments),
    getCacheUri: (...segments) => joinUri("file:///cache", segments),
    getImageSource: (uri) => ({ uri: `data:image/png;base64,${files.getString(uri) ?? ""}` }),
    getByteCount: (uri) => {
      const base64 = files.getString(uri);
      return base64 === undefined ? undefined : byteLength(base64);
    },
    getAvailableByteCount: () => Infinity,
    listEntryNames: (directoryUri) => [
      ...new Set(
        listDescendantUris(directoryUri).map((uri) =>
          decodeURIComponent(uri.slice(directoryUri.length + 1).split("/")[0]),
        ),
      ),
    ],
    readBytes: async (uri) => toByteArray(readContent(uri)),
    readBase64: async (uri) => readContent(uri),
    openReader: (uri) => {
      let remainingBytes = toByteArray(readContent(uri));
      return {
        readBytes: (maximumByteCount) => {
          const chunk = remainingBytes.subarray(0, maximumByteCount);
          remainingBytes = remainingBytes.subarray(chunk.length);
          return chunk;
        },
        close: () => undefined,
      };
    },
    appendText: (uri, text) => {
      // Only the last base64 group can hold padding, so only it is encoded again.
      const base64 = files.getString(uri) ?? "";
      const tailBytes = Uint8Array.from([
        ...toByteArray(base64.slice(-4)),
        ...new TextEncoder().encode(text),
      ]);
      files.set(uri, base64.slice(0, -4) + fromByteArray(tailBytes));
    },
    writeBase64: (uri, base64) => files.set(uri, base64),
    moveFile: async (sourceUri, destinationUri) => {
      files.set(destinationUri, readContent(sourceUri));
      files.remove(sourceUri);
    },
    deleteFile: (uri) => files.remove(uri),
    deleteDirectory: (directoryUri) =>
      listDescendantUris(directoryUri).forEach((uri) => files.remove(uri)),
  };
};
