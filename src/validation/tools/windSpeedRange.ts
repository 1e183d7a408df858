import { z } from "zod";

import { splitUnitSuffix } from "../../units";
import { changeQuantityUnit, parseQuantityField } from "../fields";
import { type SolverInput, WIND_SPEED_RULE } from "../solver";

export type WindSpeed = SolverInput["windSpeed"];

export const RANGE_BOUNDS = ["start", "end"] as const;
type RangeBound = (typeof RANGE_BOUNDS)[number];

/** The texts of both bounds, in either order, and their common unit. */
export const windSpeedRangeSchema = z.object({
  start: z.string(),
  end: z.string(),
  unit: z.enum(WIND_SPEED_RULE.units),
  /** The wind unit setting when the range was stored. Absent means that of the unit system. */
  settingUnit: z.enum(WIND_SPEED_RULE.units).optional(),
});

export type WindSpeedRange = z.infer<typeof windSpeedRangeSchema>;

export const DEFAULT_WIND_SPEED_RANGES: Record<WindSpeed["unit"], WindSpeedRange> = {
  "m/s": { start: "2", end: "10", unit: "m/s" },
  mph: { start: "5", end: "25", unit: "mph" },
  "km/h": { start: "8", end: "40", unit: "km/h" },
};

/** A change of unit converts both bounds, except that a default range stays a round default. */
export const updateWindSpeedRange = (
  range: WindSpeedRange,
  bound: RangeBound,
  { text, unit }: WindSpeed,
): WindSpeedRange => {
  if (unit === range.unit) return { ...range, [bound]: text };

  const { start, end } = DEFAULT_WIND_SPEED_RANGES[range.unit];
  const isUnitTyped = splitUnitSuffix(text, range.unit).unit === unit;
  if (range.start === start && range.end === end && !isUnitTyped)
    return DEFAULT_WIND_SPEED_RANGES[unit];

  const convertBound = (name: RangeBound): string =>
    changeQuantityUnit({ text: range[name], unit: range.unit }, WIND_SPEED_RULE, unit).text;
  return { start: convertBound("start"), end: convertBound("end"), unit, [bound]: text };
};

/** `range` is present exactly when neither bound has an error. */
type ParsedWindSpeedRange = { range?: WindSpeedRange; errors: Partial<Record<RangeBound, string>> };

export const parseWindSpeedRange = (fields: WindSpeedRange): ParsedWindSpeedRange => {
  const { unit } = fields;
  const [start, end] = RANGE_BOUNDS.map((bound) =>
    parseQuantityField({ text: fields[bound], unit }, WIND_SPEED_RULE),
  );

  return {
    range: start.value && end.value && { start: start.value.text, end: end.value.text, unit },
    errors: { start: start.error, end: end.error },
  };
};
