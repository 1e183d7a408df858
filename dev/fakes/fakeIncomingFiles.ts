import { fromByteArray } from "base64-js";

import type { FileSystem, IncomingFiles } from "../../src/services/device";

type FakeIncomingFiles = IncomingFiles & {
  /** Before the app has subscribed, the file counts as the one that launches it. */
  sendFile: (fileName: string, bytes: Uint8Array) => void;
};

export const createFakeIncomingFiles = (fileSystem: FileSystem): FakeIncomingFiles => {
  const bytesByUri = new Map<string, Uint8Array>();
  const listeners = new Set<(uri: string) => void>();

  return {
    sendFile: (fileName, bytes) => {
      const uri = `content://sender/${encodeURIComponent(fileName)}`;
      bytesByUri.set(uri, bytes);
      for (const onFile of listeners) onFile(uri);
    },
    subscribe: (onFile) => {
      for (const uri of bytesByUri.keys()) onFile(uri);
      listeners.add(onFile);
      return () => void listeners.delete(onFile);
    },
    copyFile: async (uri, destinationUri) => {
      const bytes = bytesByUri.get(uri);
      if (!bytes) throw new Error(`No incoming file at uri ${uri}`);
      bytesByUri.delete(uri);
      fileSystem.writeBase64(destinationUri, fromByteArray(bytes));
    },
  };
};
