import type { ConverterId } from "../../types";
import type { Quantity } from "../../units";
import { type FieldResult, parseQuantityField, type QuantityRule } from "../fields";

const CONVERTER_UNITS = {
  distance: ["m", "yd", "ft"],
  length: ["mm", "in", "cm"],
  mass: ["g", "gr"],
  velocity: ["m/s", "fps", "km/h", "mph"],
  energy: ["J", "ft·lbf"],
  angle: ["MIL", "MOA", "cm@100m", "in@100yd"],
  pressure: ["hPa", "inHg"],
  temperature: ["°C", "°F"],
} as const satisfies Record<ConverterId, QuantityRule["units"]>;

export type ConverterUnit = (typeof CONVERTER_UNITS)[ConverterId][number];

export const CONVERTER_IDS = Object.keys(CONVERTER_UNITS) as ConverterId[];

/** The converters that read "1.000" as a thousand, as other fields of their kind do. */
const THOUSANDS_CONVERTER_IDS = ["distance", "velocity", "energy"] as const;

const ABSOLUTE_ZERO_C = -273.15;
const MAXIMUM_METRIC_VALUE = 100_000;

/** Blank text, or a sign or separator that has no digit yet. */
const INCOMPLETE_NUMBER = /^\s*[-−+]?[.,]?\s*$/;

export const getConverterRule = (converterId: ConverterId): QuantityRule<ConverterUnit> => ({
  subjectKey: `tools.converters.types.${converterId}.subject`,
  minimum: converterId === "temperature" ? ABSOLUTE_ZERO_C : 0,
  maximum: MAXIMUM_METRIC_VALUE,
  limitUnit: CONVERTER_UNITS[converterId][0],
  units: CONVERTER_UNITS[converterId],
  kind: THOUSANDS_CONVERTER_IDS.find((id) => id === converterId),
});

/** An incomplete number has neither a value nor an error. */
export const parseConverterField = (
  field: Quantity<ConverterUnit>,
  rule: QuantityRule<ConverterUnit>,
): FieldResult<Quantity<ConverterUnit> | undefined> =>
  INCOMPLETE_NUMBER.test(field.text) ? { value: undefined } : parseQuantityField(field, rule);
