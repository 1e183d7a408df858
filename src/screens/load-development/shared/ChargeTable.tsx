import type { ReactElement } from "react";
import { View } from "react-native";

import type { LimitedCharges } from "../../../analytics";
import { type TableColumn, TableHeader, TableRow } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import {
  type ChargeFigureName,
  formatChargeFigures,
  getChargeFigureHeading,
} from "../../../services/reports";
import type { Quantity } from "../../../units";
import { type ChargeResult, isWithinLimits } from "../../../validation";

const COLUMN_FLEXES: Partial<Record<ChargeFigureName, number>> = {
  variant: 2,
  number: 0.5,
  velocities: 2.5,
  average: 1.2,
  standardDeviation: 0.85,
  height: 1.2,
};

type Props = LimitedCharges & {
  distance: Quantity;
  figureNames: readonly ChargeFigureName[];
  isHighlighted: (charge: ChargeResult) => boolean;
  onPress?: (charge: ChargeResult) => void;
};

/** One row per charge. A charge that exceeds a limit is set in the danger colour. */
export const ChargeTable = ({
  charges,
  limits,
  distance,
  figureNames,
  isHighlighted,
  onPress,
}: Props): ReactElement => {
  const units = useDisplayUnits();
  const columns = figureNames.map((name) => ({
    ...getChargeFigureHeading(name, units),
    flex: COLUMN_FLEXES[name],
  }));
  const dangerColumns = columns.map((column): TableColumn => ({ ...column, tone: "danger" }));

  return (
    <View>
      <TableHeader columns={columns} />
      {charges.map((charge) => {
        const figures = formatChargeFigures(charge, distance, units);
        return (
          <TableRow
            key={charge.id}
            columns={
              isWithinLimits(charge.weight, limits) && !charge.hasPressureSigns
                ? columns
                : dangerColumns
            }
            cells={figureNames.map((name) => figures[name])}
            highlight={isHighlighted(charge) ? "tint" : "none"}
            onPress={onPress && (() => onPress(charge))}
          />
        );
      })}
    </View>
  );
};
