import {
  findWinner,
  type LimitedCharges,
  listGroupImpacts,
  rankVariants,
} from "../../../../analytics";
import type { ChartPoint } from "../../../../charts";
import { createGroupPlots } from "../../../../charts/comparison";
import { i18n } from "../../../../i18n";
import { convertValue, formatQuantity, formatTrimmedDecimal } from "../../../../units";
import type { DisplayUnits } from "../../../../units/unitSystem";
import { formatChargeName } from "../../../../validation";

/** Lengths are in the units of `GROUP_PLOT_VIEW_BOX`. */
export type GroupChart = {
  legend: string;
  ringRadius: number;
  groups: { chargeIndex: number; name: string; isWinner: boolean; holes: ChartPoint[] }[];
};

/** The groups at one scale, from the tightest. `undefined` if no variant has a group. */
export const createGroupChart = (
  records: LimitedCharges,
  { length: unit }: DisplayUnits,
): GroupChart | undefined => {
  const charges = rankVariants(records.charges, "meanRadius").map(({ charge }) => charge);
  if (charges.length === 0) return undefined;

  const winner = findWinner(records);
  const { ringDiameter, ringRadius, holesByGroup } = createGroupPlots(
    charges.map(({ shots }) =>
      listGroupImpacts(shots).map(({ x, y }) => ({
        x: convertValue(x, "mm", unit),
        y: convertValue(y, "mm", unit),
      })),
    ),
  );
  const diameter = formatQuantity({ text: formatTrimmedDecimal(ringDiameter, 4), unit });
  return {
    legend: i18n.t("comparison.groups.legend", { diameter }),
    ringRadius,
    groups: charges.map((charge, index) => ({
      chargeIndex: charge.index,
      name: formatChargeName(charge),
      isWinner: charge === winner,
      holes: holesByGroup[index],
    })),
  };
};
