export * from "./createMarkDrawing";
export * from "./groupMarks";
export { movePointTowards } from "./markPaths";
export { TAG_FONT_SIZE } from "./positionTags";
export type * from "./types";
