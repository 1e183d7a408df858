import { isUnit } from "./unitTable";

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = "\u200e";

/** Keeps right-to-left `text` from reordering the figures beside it. Other text is unchanged. */
export const isolateDirection = (text: string): string =>
  RIGHT_TO_LEFT_PATTERN.test(text) ? LEFT_TO_RIGHT_MARK + text + LEFT_TO_RIGHT_MARK : text;

/** Joins the non-empty parts of a summary line. */
export const joinSummary = (parts: readonly (string | false | undefined)[]): string =>
  parts.flatMap((part) => (part ? isolateDirection(part) : [])).join(" · ");

/** A longer part could be wider than a row of the smallest phone. */
const MAXIMUM_BOUND_PART_LENGTH = 16;

/** Gives the short parts of a summary no-break spaces, so that it wraps between its parts. */
export const bindSummaryParts = (summary: string): string =>
  summary
    .split(" · ")
    .map((part) =>
      part.length > MAXIMUM_BOUND_PART_LENGTH ? part : part.replaceAll(" ", "\u00a0"),
    )
    .join("\u00a0· ");

/** Joins each number in `sentence` to its unit with a no-break space, so that they wrap together. */
export const bindUnits = (sentence: string): string =>
  sentence.replace(/(\d) ([^\s.,;:?)]+)/g, (match, digit: string, word: string) =>
    isUnit(word) ? `${digit}\u00a0${word}` : match,
  );
