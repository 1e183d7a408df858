import type { VelocityUnit } from "../../units/unitSystem";
import { ChronographFileError } from "./ChronographFileError";

/** Matches a whole symbol, so that the power factor's "kgr⋅ft/s" is not a velocity unit. */
const createSymbolPattern = (symbols: string): RegExp =>
  new RegExp(`(?:^|[\\s\\d(（[,;:_])(${symbols})(?:$|[\\s)）\\],;:.])`, "i");

const UNIT_PATTERNS: { unit: VelocityUnit; pattern: RegExp }[] = [
  { unit: "fps", pattern: createSymbolPattern("fps|ft?/s(?:ec)?|pi/s") },
  { unit: "m/s", pattern: createSymbolPattern("mps|m/s(?:e[ck])?|м/с") },
];
const UNSUPPORTED_UNIT_PATTERN = createSymbolPattern("kph|km/?h|mph|yps|yd/s|cm/s");
const OTHER_QUANTITY_PATTERN = /[1-9Δ∆]|\b(dev|avg|average|sd|es|wind)\b/i;

export const hasVelocityUnit = (label: string): boolean =>
  UNSUPPORTED_UNIT_PATTERN.test(label) || UNIT_PATTERNS.some(({ pattern }) => pattern.test(label));

/** A column label such as "Speed (FPS)", unlike "Δ Avg (FPS)" or "Wind 3 m/s". */
export const isVelocityLabel = (label: string): boolean =>
  hasVelocityUnit(label) && !OTHER_QUANTITY_PATTERN.test(label);

/** The one unit that `labels` state, or `null` if they state none. */
export const resolveVelocityUnit = (labels: string[]): VelocityUnit | null => {
  const text = labels.join(" ");
  const units = UNIT_PATTERNS.filter(({ pattern }) => pattern.test(text));
  if (units.length > 1) throw new ChronographFileError("mixedUnits");
  if (units.length === 1) return units[0].unit;

  const unsupportedUnit = UNSUPPORTED_UNIT_PATTERN.exec(text)?.[1];
  if (unsupportedUnit) throw new ChronographFileError("unsupportedUnit", { unit: unsupportedUnit });
  return null;
};
