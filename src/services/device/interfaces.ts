import type { PickedDocument } from "../../types/pickedDocument";
import type { RegionalUnits } from "../../units/regionalUnits";
import type { Biometrics } from "./biometrics";
import type { DateTimePicker } from "./dateTimePicker";
import type { IncomingFiles } from "./incomingFiles";
import type { LocationProvider } from "./location";
import type { Sensors } from "./sensor";
import type { ViewCapture } from "./viewCapture";

/** Synchronous, without transactions. `set` throws if the value cannot be written. */
export type KeyValueStore = {
  getString: (key: string) => string | undefined;
  getAllKeys: () => string[];
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  clearAll: () => void;
};

type ChunkReader = {
  /** Returns the next bytes; none at the end of the file. */
  readBytes: (maximumByteCount: number) => Uint8Array;
  close: () => void;
};

/** A write creates missing parent directories. Deleting a missing entry does nothing. */
export type FileSystem = {
  /** Each segment is a plain name, which the result holds URL-encoded. */
  getDocumentUri: (...segments: string[]) => string;
  getCacheUri: (...segments: string[]) => string;
  /** The `source` prop that displays an image file. */
  getImageSource: (uri: string) => { uri: string };
  /** `undefined` if the file does not exist. */
  getByteCount: (uri: string) => number | undefined;
  /** The free space of the volume that holds the documents and cache directories. */
  getAvailableByteCount: () => number;
  /** The names of the files and directories in a directory; none if it does not exist. */
  listEntryNames: (directoryUri: string) => string[];
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  openReader: (uri: string) => ChunkReader;
  appendText: (uri: string, text: string) => void;
  writeBase64: (uri: string, base64: string) => void;
  /** Replaces an existing destination, which is deleted first and so not atomically. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  deleteFile: (uri: string) => void;
  deleteDirectory: (directoryUri: string) => void;
};

export type PhotoResult =
  | { status: "captured"; temporaryUris: string[] }
  | { status: "cancelled" | "denied" | "unavailable" | "failed" };

export type Camera = {
  takePhoto: () => Promise<PhotoResult>;
  pickPhotos: () => Promise<PhotoResult>;
};

/** In points. Android ignores `marginPt`, so the HTML repeats it in a CSS `@page` rule. */
export type PageLayout = { widthPt: number; heightPt: number; marginPt: number };

export type Printer = {
  /** Resolves to the URI of a temporary PDF file. */
  printToFile: (html: string, pageLayout: PageLayout) => Promise<string>;
};

export type Sharing = {
  /** Resolves when the share sheet closes, also if the user cancelled it. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
};

export type DocumentPicker = {
  /** Resolves to a temporary copy, which the caller deletes, or to `undefined` on cancel. */
  pickDocument: () => Promise<PickedDocument | undefined>;
  /** Like `pickDocument`, for any number of files. Resolves to none on cancel. */
  pickDocuments: () => Promise<PickedDocument[]>;
};

export type FileSaver = {
  /** Copies a file into a directory that the user picks. Resolves to `false` on cancel. */
  saveFile: (uri: string) => Promise<boolean>;
};

type Linking = {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
};

export type Locale = {
  getRegionalUnits: () => RegionalUnits;
  getDecimalSeparator: () => "." | ",";
};

type Haptics = { playTick: () => void };

/** The display stays on while any `tag` is active. */
type KeepAwake = { activate: (tag: string) => void; deactivate: (tag: string) => void };

/** Every native capability of the app. An entry point builds it for `BorelineApp`. */
export type Services = Sensors & {
  biometrics: Biometrics;
  camera: Camera;
  createId: () => string;
  DateTimePicker: DateTimePicker;
  documentPicker: DocumentPicker;
  fileSaver: FileSaver;
  fileSystem: FileSystem;
  haptics: Haptics;
  incomingFiles: IncomingFiles;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  linking: Linking;
  locale: Locale;
  location: LocationProvider;
  printer: Printer;
  sharing: Sharing;
  viewCapture: ViewCapture;
};
