type UnitDefinition = {
  dimension: string;
  /** Size of the unit in the base unit of its dimension. */
  factor: number;
  /** Reading of the unit when the base unit reads 0. */
  offset?: number;
};

const KG_PER_POUND = 0.45359237;
const M_PER_FOOT = 0.3048;
const M_PER_INCH = 0.0254;
const M_PER_YARD = 0.9144;
const CONVENTIONAL_MERCURY_DENSITY_KG_PER_M3 = 13595.1;

export const MM_PER_M = 1000;
export const STANDARD_GRAVITY_MPS2 = 9.80665;

const MIL_PER_INCH_AT_100_YD = (M_PER_INCH * MM_PER_M) / (100 * M_PER_YARD);
const HPA_PER_INHG =
  (CONVENTIONAL_MERCURY_DENSITY_KG_PER_M3 * STANDARD_GRAVITY_MPS2 * M_PER_INCH) / 100;

/** A key is both the stored identifier and the displayed symbol. Factors follow NIST SP 811. */
const UNIT_TABLE = {
  m: { dimension: "length", factor: 1 },
  km: { dimension: "length", factor: 1000 },
  cm: { dimension: "length", factor: 0.01 },
  mm: { dimension: "length", factor: 0.001 },
  mi: { dimension: "length", factor: 1609.344 },
  yd: { dimension: "length", factor: M_PER_YARD },
  ft: { dimension: "length", factor: M_PER_FOOT },
  in: { dimension: "length", factor: M_PER_INCH },
  g: { dimension: "mass", factor: 1 },
  kg: { dimension: "mass", factor: 1000 },
  lb: { dimension: "mass", factor: KG_PER_POUND * 1000 },
  gr: { dimension: "mass", factor: 0.06479891 },
  "m/s": { dimension: "speed", factor: 1 },
  "km/h": { dimension: "speed", factor: 1 / 3.6 },
  fps: { dimension: "speed", factor: M_PER_FOOT },
  mph: { dimension: "speed", factor: 0.44704 },
  "m/s/°C": { dimension: "speedPerTemperature", factor: 1 },
  "fps/°C": { dimension: "speedPerTemperature", factor: M_PER_FOOT },
  "fps/°F": { dimension: "speedPerTemperature", factor: (M_PER_FOOT * 9) / 5 },
  J: { dimension: "energy", factor: 1 },
  "ft·lbf": { dimension: "energy", factor: M_PER_FOOT * KG_PER_POUND * STANDARD_GRAVITY_MPS2 },
  MIL: { dimension: "angularSize", factor: 1 },
  MOA: { dimension: "angularSize", factor: 1.047 * MIL_PER_INCH_AT_100_YD },
  "cm@100m": { dimension: "angularSize", factor: 0.1 },
  "in@100yd": { dimension: "angularSize", factor: MIL_PER_INCH_AT_100_YD },
  hPa: { dimension: "pressure", factor: 1 },
  inHg: { dimension: "pressure", factor: HPA_PER_INHG },
  "°C": { dimension: "temperature", factor: 1 },
  "°F": { dimension: "temperature", factor: 5 / 9, offset: 32 },
  K: { dimension: "temperature", factor: 1, offset: 273.15 },
  rad: { dimension: "direction", factor: 1 },
  "°": { dimension: "direction", factor: Math.PI / 180 },
  "%": { dimension: "ratio", factor: 1 },
} as const satisfies Record<string, UnitDefinition>;

export type Unit = keyof typeof UNIT_TABLE;

export const isUnit = (text: string): text is Unit => Object.hasOwn(UNIT_TABLE, text);

/** The units of the same dimension as `unit`, including itself. */
export const listCompatibleUnits = (unit: Unit): Unit[] =>
  Object.keys(UNIT_TABLE)
    .filter(isUnit)
    .filter((candidate) => UNIT_TABLE[candidate].dimension === UNIT_TABLE[unit].dimension);

export const convertValue = (value: number, sourceUnit: Unit, targetUnit: Unit): number => {
  if (sourceUnit === targetUnit) return value;

  const source: UnitDefinition = UNIT_TABLE[sourceUnit];
  const target: UnitDefinition = UNIT_TABLE[targetUnit];
  if (source.dimension !== target.dimension) {
    throw new TypeError(
      `sourceUnit ${sourceUnit} and targetUnit ${targetUnit} differ in dimension`,
    );
  }
  return ((value - (source.offset ?? 0)) * source.factor) / target.factor + (target.offset ?? 0);
};
