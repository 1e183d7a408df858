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

const createPressure = (pressureHpa: number, unit: Pressure["unit"]): Pressure => ({
  text: formatTrimmedDecimal(convertValue(pressureHpa, "hPa", unit), unit === "hPa" ? 1 : 2),
  unit,
});

const parseAltitudeM = (fields: PressureFields): number | undefined => {
  const altitude = parseQuantityField(fields.altitude, ALTITUDE_RULE).value;
  return altitude && convertQuantity(altitude, "m");
};

const parsePressureHpa = (fields: PressureFields): number | undefined => {
  const pressure = parseQuantityField(fields.pressure, PRESSURE_RULE).value;
  return pressure && convertQuantity(pressure, "hPa");
};

/** The standard-atmosphere pressure at `altitude`. */
export const estimateStationPressure = (
  altitude: SolverInput["altitude"],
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
 * field is invalid, the altitude is 0, or the pressure is too low to be a sea-level pressure.
 */
export const convertSeaLevelPressure = (fields: PressureFields): Pressure | undefined => {
  const altitudeM = parseAltitudeM(fields);
  const pressureHpa = parsePressureHpa(fields);
  if (altitudeM === undefined || pressureHpa === undefined) return undefined;
  if (altitudeM === 0 || pressureHpa < MINIMUM_SEA_LEVEL_PRESSURE_HPA) return undefined;
  return createPressure(calculateStationPressureHpa(altitudeM, pressureHpa), fields.pressure.unit);
};

export const isPressureTooHighForAltitude = (fields: PressureFields): boolean => {
  const altitudeM = parseAltitudeM(fields);
  const pressureHpa = parsePressureHpa(fields);
  if (altitudeM === undefined || pressureHpa === undefined) return false;
  return pressureHpa > calculateStationPressureHpa(altitudeM, MAXIMUM_SEA_LEVEL_PRESSURE_HPA);
};
