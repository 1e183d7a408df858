import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Octant, WindGridCell } from "../../../analytics";
import { Button, KeyValueRow, Notice, Readout, ReadoutRow, Sheet, Text } from "../../../components";
import { useAppNavigation, useDisplayUnits, useSolverDraft } from "../../../hooks";
import {
  formatClockDirection,
  formatCorrection,
  formatDirectedCorrection,
  formatOffset,
  formatQuantity,
  joinSummary,
} from "../../../units";
import { ImpactPlot } from "./ImpactPlot";

type Props = { cell: WindGridCell; directionDeg: number; onClose: () => void };

export const ImpactSheet = ({ cell, directionDeg, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { updateDraft } = useSolverDraft();
  const offsetUnit = useDisplayUnits().offset;
  const { distance, windSpeed, windage, drift, heightMm } = cell;
  const scopeUnit = windage.clickValue.unit;
  const clickCount = Number(formatCorrection(windage, "clicks").magnitudeText);

  const describeOffset = (offsetMm: number, side: Octant): { value: string; unit: string } => {
    const value = formatOffset(Math.abs(offsetMm), offsetUnit);
    const sideText = t(`tools.directions.${side}`);
    return { value, unit: Number(value) === 0 ? offsetUnit : `${offsetUnit} ${sideText}` };
  };

  const openInSolver = (): void => {
    updateDraft({ distance, windSpeed, windDirection: { text: String(directionDeg), unit: "°" } });
    onClose();
    navigation.navigate("SolverTab", { screen: "SolverHome", pop: true });
  };

  return (
    <Sheet title={t("tools.wind.impact")} onClose={onClose}>
      <Text>
        {t("tools.conditions", {
          distance: formatQuantity(distance),
          speed: formatQuantity(windSpeed),
          direction: formatClockDirection(directionDeg),
        })}
      </Text>
      <ImpactPlot impact={{ xMm: drift.offsetMm, yMm: heightMm }} />
      <ReadoutRow>
        <Readout
          label={t("solver.chart.drift")}
          tone="wind"
          {...describeOffset(drift.offsetMm, drift.offsetMm < 0 ? "left" : "right")}
        />
        <Readout
          label={t("tools.wind.height")}
          {...describeOffset(heightMm, heightMm < 0 ? "low" : "high")}
        />
      </ReadoutRow>
      <KeyValueRow
        label={t("tools.wind.correction")}
        tone="accent"
        value={joinSummary([
          `${formatDirectedCorrection(windage, "windage", scopeUnit)} ${scopeUnit}`,
          t("solver.clickCount", { count: clickCount }),
        ])}
      />
      <Notice message={t("tools.wind.impactHint")} />
      <Button icon={Crosshair} label={t("tools.wind.openInSolver")} onPress={openInSolver} />
    </Sheet>
  );
};
