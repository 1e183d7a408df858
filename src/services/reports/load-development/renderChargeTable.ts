import { listSuggestedCharges, type LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import {
  type ChargeLimits,
  type ChargeResult,
  getChargeNoun,
  listExceededLimits,
} from "../../../validation";
import { html, type HtmlFragment } from "../html";
import { formatChargeFigures, getChargeFigureHeading, getIdentityFigure } from "./chargeFigures";
import { listChargeTableNotes } from "./chargeNotes";
import { renderTableSection } from "./renderTableSection";

const SINGLE_SHOT_FIGURES = ["number", "average", "height", "centre"] as const;
const GROUP_FIGURES = [
  "average",
  "standardDeviation",
  "extremeSpread",
  "groupSize",
  "groupMoa",
  "groupMil",
  "verticalSpread",
  "centre",
] as const;

const listLimitRemarks = (charge: ChargeResult, limits: ChargeLimits): string[] =>
  listExceededLimits(charge.weight, limits)
    .filter(({ kind }) => kind !== "pressure" || !charge.hasPressureSigns)
    .map(({ kind }) => i18n.t(`loadDevelopment.limits.${kind}.remark`));

export const renderChargeTable = (records: LoadTestRecords, units: DisplayUnits): HtmlFragment => {
  const { test, charges, limits } = records;
  const suggestedCharges = listSuggestedCharges(records);
  const context = getChargeNoun(charges[0]);
  const figureNames = [
    getIdentityFigure(charges),
    ...(test.shotsPerCharge === 1 ? SINGLE_SHOT_FIGURES : GROUP_FIGURES),
  ];
  const headings = figureNames.map((name) => getChargeFigureHeading(name, units));

  const rows = charges.map((charge) => {
    const figures = formatChargeFigures(charge, test.distance, units);
    const isSuggested = suggestedCharges.includes(charge);
    const remark = joinSummary([
      isSuggested && i18n.t("loadDevelopment.report.suggested", { context }),
      charge.hasPressureSigns && i18n.t("loadDevelopment.recording.pressureSigns"),
      ...listLimitRemarks(charge, limits),
    ]);
    return {
      cells: [...figureNames.map((name) => figures[name]), html`<small>${remark}</small>`],
      isSuggested,
    };
  });

  return renderTableSection({
    title: i18n.t("loadDevelopment.charges", { context }),
    headings: [...headings, { title: "" }],
    rows,
    notes: listChargeTableNotes(records),
  });
};
