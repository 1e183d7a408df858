import { getShotVelocityMps, type LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { convertValue } from "../../../units";
import type { DisplayUnits, LengthUnit } from "../../../units/unitSystem";
import type { ChargeResult, Shot } from "../../../validation";
import {
  createCsvTable,
  createQuantityColumn,
  type CsvColumn,
  type CsvTable,
  formatFlag,
  roundFigure,
} from "./csvTable";

type ShotItem = { charge: ChargeResult; shot: Shot; shotNumber: number };
type Column = CsvColumn<ShotItem>;

/** None for a Ladder or an OCW. */
const listVariantColumns = ([{ variant: firstVariant }]: ChargeResult[]): Column[] => {
  if (!firstVariant) return [];
  if (!firstVariant.unit) {
    return [{ title: i18n.t("tables.csv.variant"), getCell: ({ charge }) => charge.variant?.text }];
  }
  return [
    createQuantityColumn(
      i18n.t("comparison.variables.seatingDepth.name"),
      firstVariant.unit,
      ({ charge: { variant } }) => (variant?.unit ? variant : undefined),
    ),
  ];
};

const createImpactColumn = (axis: "x" | "y", unit: LengthUnit): Column => ({
  title: i18n.t(`tables.csv.impact.${axis}`),
  unit,
  getCell: ({ shot: { impact } }) => impact && roundFigure(convertValue(impact[axis], "mm", unit)),
});

export const createLoadTestCsv = (
  { test, charges, load }: LoadTestRecords,
  units: DisplayUnits,
): CsvTable =>
  createCsvTable<ShotItem>(
    [i18n.t(`loadDevelopment.types.${test.type}`), test.powder, load.name].join(" "),
    charges.flatMap((charge) =>
      charge.shots.map((shot, index) => ({ charge, shot, shotNumber: index + 1 })),
    ),
    [
      ...listVariantColumns(charges),
      createQuantityColumn(i18n.t("tables.csv.charge"), "gr", ({ charge }) => charge.weight),
      { title: i18n.t("tables.csv.shot"), getCell: ({ shotNumber }) => shotNumber },
      {
        title: i18n.t("tables.csv.velocity"),
        unit: units.velocity,
        getCell: ({ shot }) => {
          const velocityMps = getShotVelocityMps(shot);
          return velocityMps && roundFigure(convertValue(velocityMps, "m/s", units.velocity));
        },
      },
      createImpactColumn("x", units.length),
      createImpactColumn("y", units.length),
      createQuantityColumn(i18n.t("log.fields.distance"), test.distance.unit, () => test.distance),
      { title: i18n.t("tables.csv.flyer"), getCell: ({ shot }) => formatFlag(shot.isFlyer) },
      {
        title: i18n.t("tables.csv.pressureSigns"),
        getCell: ({ charge }) => formatFlag(charge.hasPressureSigns),
      },
    ],
  );
