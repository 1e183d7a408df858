import { File, Paths } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Linking, Platform } from "react-native";

import { deviceFileSystem } from "./deviceFileSystem";
import type { IncomingFiles } from "./incomingFiles";

/** iOS copies each incoming file into this subdirectory of the documents, and never deletes it. */
const INBOX_DIRECTORY_NAME = "Inbox";

/** expo-sharing reports Android's SEND intent as this URL, under the app's scheme. */
const SEND_INTENT_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing$/;

const takeSharedUris = (): string[] => {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads.map(({ value }) => value);
};

const listFileUris = (url: string | null): string[] => {
  if (Platform.OS === "ios") return url?.startsWith("file:") ? [url] : [];

  // A SEND intent that restarts a killed process has a payload, but no initial URL.
  const uris = !url || SEND_INTENT_URL_PATTERN.test(url) ? takeSharedUris() : [url];
  // A shared link or text is no file, and a `file:` URI could name one of this app's private files.
  return uris.filter((uri) => uri.startsWith("content:"));
};

const deleteInboxFile = (name: string): void =>
  deviceFileSystem.deleteFile(deviceFileSystem.getDocumentUri(INBOX_DIRECTORY_NAME, name));

/** The app can end, for example at its lock, before it has taken a file from the inbox. */
const deleteUnreportedInboxFiles = (reportedUris: string[]): void => {
  const reportedNames = reportedUris.map((uri) => Paths.basename(uri));
  deviceFileSystem
    .listEntryNames(deviceFileSystem.getDocumentUri(INBOX_DIRECTORY_NAME))
    .filter((name) => !reportedNames.includes(name))
    .forEach(deleteInboxFile);
};

export const deviceIncomingFiles: IncomingFiles = {
  subscribe: (onFile) => {
    const reportedUris: string[] = [];
    const reportUrl = (url: string | null): void => {
      for (const uri of listFileUris(url)) {
        reportedUris.push(uri);
        onFile(uri);
      }
    };

    const subscription = Linking.addEventListener("url", ({ url }) => reportUrl(url));
    Linking.getInitialURL()
      .then(reportUrl)
      .then(() => deleteUnreportedInboxFiles(reportedUris))
      // The app works without the launch file, and the next launch repeats the deletion.
      .catch(() => undefined);
    return () => subscription.remove();
  },
  copyFile: async (uri, destinationUri) => {
    const source = new File(uri);
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // `move` would delete the sender's file on Android, and `open` refuses a `content:` URI.
    await source.copy(destination);
    // On Android, `copy` transfers the size of the file descriptor, which is 0 for a provider's pipe.
    if (destination.size === 0) destination.write(await source.bytes());
    if (Platform.OS === "ios") deleteInboxFile(Paths.basename(uri));
  },
};
