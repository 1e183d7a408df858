export type { FileKind } from "./identifyFile";
export * from "./receiveFile";
