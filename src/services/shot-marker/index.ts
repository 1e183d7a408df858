export * from "./convertShots";
export { findStringFace } from "./findStringFace";
export * from "./importStrings";
export { parseShotMarkerFile } from "./parseShotMarkerFile";
export { ShotMarkerFileError } from "./ShotMarkerFileError";
export type { ShotMarkerFile, ShotMarkerString } from "./types";
