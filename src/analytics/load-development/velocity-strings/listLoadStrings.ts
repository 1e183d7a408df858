import type { VelocityString } from "../../../validation";
import { sortNewestFirst } from "../../log/sortNewestFirst";

/** The strings of one load, newest first. */
export const listLoadStrings = (
  strings: Iterable<VelocityString>,
  loadId: string,
): VelocityString[] =>
  sortNewestFirst([...strings].filter((velocityString) => velocityString.loadId === loadId));
