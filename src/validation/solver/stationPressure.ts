import { calculateStationPressureHpa } from "../../ballistics";
import { convertQuantity, convertValue, formatTrimmedDecimal } from "../../units";
import { isBlank, parseQuantityField } from "../fields";
import { ALTITUDE_RULE, PRESSURE_RULE } from "./rules";
import type { SolverDraft } from "./solverDraft";
import type { SolverInput } from "./solverInput";

type Pressure = SolverInput["pressure"];
type PressureFields = Pick<SolverDraft, "pressure" | "altitude">;

const MINIMUM_SEA_LEVEL_PRESSURE_HPA = 920;
const MAXIMUM_SEA_LEVEL_PRESSURE_HPA = 1060;
const MAXIMUM_ALTITUDE_CHANGE_M = 300;
/** Covers the rounding of a change of unit: 0.01 inHg is 0.34 hPa. */
const PRESSURE_TOLERANCE_HPA = 0.4;

export const createPressure = (pressureHpa: number, unit: Pressure["unit"]): Pressure => ({
  text: formatTrimmedDecimal(convertValue(pressureHpa, "hPa", unit), unit === "hPa" ? 1 : 2),
  unit,
});

const parseAltitudeM = (fields: PressureFields): number | undefined => {
  const altitude = parseQuantityField(fields.altitude, ALTITUDE_RULE).value;
  return altitude && convertQuantity(altitude, "m");
};

const parsePressureHpa = (field: Pressure | undefined): number | undefined => {
  const pressure = field && parseQuantityField(field, PRESSURE_RULE).value;
  return pressure && convertQuantity(pressure, "hPa");
};

/** The standard-atmosphere pressure at `altitude`. */
export const estimateStationPressure = (
  altitude: SolverDraft["altitude"],
  unit: Pressure["unit"],
): Pressure => createPressure(calculateStationPressureHpa(convertQuantity(altitude, "m")), unit);

/** The estimate in use: `undefined` if a pressure is typed or the altitude is invalid. */
export const findEstimatedPressure = (fields: PressureFields): Pressure | undefined => {
  const altitude = parseQuantityField(fields.altitude, ALTITUDE_RULE).value;
  return altitude && isBlank(fields.pressure.text)
    ? estimateStationPressure(altitude, fields.pressure.unit)
    : undefined;
};

/**
 * Reads `pressure` as a sea-level pressure and reduces it to `altitude`. Returns `undefined` if a
 * field is invalid, the altitude is 0, or the pressure cannot be a sea-level pressure.
 */
export const convertSeaLevelPressure = (draft: SolverDraft): Pressure | undefined => {
  const altitudeM = parseAltitudeM(draft);
  const pressureHpa = parsePressureHpa(draft.pressure);
  if (altitudeM === undefined || pressureHpa === undefined) return undefined;
  if (altitudeM === 0 || pressureHpa < MINIMUM_SEA_LEVEL_PRESSURE_HPA) return undefined;

  const knownHpa = parsePressureHpa(draft.knownStationPressure);
  if (knownHpa && Math.abs(pressureHpa - knownHpa) < PRESSURE_TOLERANCE_HPA) return undefined;
  return createPressure(calculateStationPressureHpa(altitudeM, pressureHpa), draft.pressure.unit);
};

/** Whether the typed pressure is outside what weather can produce at the altitude. */
export const findPressureConflict = (fields: PressureFields): "tooHigh" | "tooLow" | undefined => {
  const altitudeM = parseAltitudeM(fields);
  const pressureHpa = parsePressureHpa(fields.pressure);
  if (altitudeM === undefined || pressureHpa === undefined) return undefined;

  const maximumHpa = calculateStationPressureHpa(altitudeM, MAXIMUM_SEA_LEVEL_PRESSURE_HPA);
  const minimumHpa = calculateStationPressureHpa(altitudeM, MINIMUM_SEA_LEVEL_PRESSURE_HPA);
  if (pressureHpa > maximumHpa) return "tooHigh";
  return pressureHpa < minimumHpa ? "tooLow" : undefined;
};

/**
 * The altitude that the typed pressure belongs to. A pressure in conflict with the altitude has
 * none, so that correcting the altitude keeps the pressure.
 */
export const findPressureAltitudeM = (draft: SolverDraft): number | undefined => {
  if (isBlank(draft.pressure.text)) return undefined;
  if (draft.pressureAltitudeM !== undefined) return draft.pressureAltitudeM;
  return findPressureConflict(draft) ? undefined : parseAltitudeM(draft);
};

/** Returns to the estimate if the altitude is over 300 m from that of the typed pressure. */
export const clearSupersededPressure = (draft: SolverDraft): SolverDraft => {
  const altitudeM = parseAltitudeM(draft);
  if (altitudeM === undefined || draft.pressureAltitudeM === undefined) return draft;

  return Math.abs(altitudeM - draft.pressureAltitudeM) > MAXIMUM_ALTITUDE_CHANGE_M
    ? { ...draft, pressure: { ...draft.pressure, text: "" }, pressureAltitudeM: undefined }
    : draft;
};
