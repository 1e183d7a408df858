import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateCorrections } from "../../../analytics";
import type { TrajectoryRow } from "../../../ballistics";
import { type TableColumn, TableHeader, TableRow, Text } from "../../../components";
import { type SolverSetup, useDisplayUnits, useFlightLimits } from "../../../hooks";
import {
  convertValue,
  type CorrectionUnit,
  formatDecimal,
  formatDirectedCorrection,
  formatDistance,
  formatEnergy,
  formatTrimmedDecimal,
} from "../../../units";
import type { TableRange } from "../../../validation";
import { type DropTableItem, listDropTableItems } from "./listDropTableItems";

type Props = { setup: SolverSetup; tableRange: TableRange; correctionUnit: CorrectionUnit };

export const DropTableList = ({ setup, tableRange, correctionUnit }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const limits = useFlightLimits(setup);
  const { step, maximum } = tableRange;
  const items = useMemo(
    () => listDropTableItems(setup, { step, maximum }, limits),
    [setup, step, maximum, limits],
  );

  const distanceUnit = setup.input.distance.unit;
  const correctionUnitLabel = t(`solver.correctionUnits.${correctionUnit}`);
  const columns: TableColumn[] = [
    { title: t("solver.range"), unit: distanceUnit },
    { title: t("solver.axes.elevation"), unit: correctionUnitLabel, flex: 1.3, tone: "accent" },
    { title: t("solver.axes.windage"), unit: correctionUnitLabel, flex: 1.4, tone: "wind" },
    { title: t("solver.table.velocity"), unit: units.velocity },
    { title: t("solver.energy"), unit: units.energy, flex: 1.2 },
  ];

  const formatCells = (row: TrajectoryRow): string[] => {
    const { elevation, windage } = calculateCorrections(row, setup.profile.rifle);
    return [
      formatTrimmedDecimal(convertValue(row.distanceM, "m", distanceUnit), 1),
      formatDirectedCorrection(elevation, "elevation", correctionUnit),
      formatDirectedCorrection(windage, "windage", correctionUnit),
      formatDecimal(convertValue(row.velocityMps, "m/s", units.velocity), 0),
      formatEnergy(row.energyJ, units.energy),
    ];
  };

  const renderItem = ({ item }: { item: DropTableItem }): ReactElement =>
    item.type === "row" ? (
      <TableRow
        columns={columns}
        cells={formatCells(item.row)}
        highlight={item.isTarget ? "inverse" : "none"}
      />
    ) : (
      <View className="border-b border-border/50 bg-surface py-0.5">
        <Text variant="label" tone="muted" className="text-center">
          {t(`solver.table.markers.${item.type}`, {
            distance: formatDistance(item.distanceM, distanceUnit),
          })}
        </Text>
      </View>
    );

  return (
    <View className="flex-1">
      <TableHeader columns={columns} />
      <FlashList
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
      />
    </View>
  );
};
