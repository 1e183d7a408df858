import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { HitCurvePoint } from "../../../analytics";
import type { ChartPoint } from "../../../charts";
import { LineChart, SectionHeader } from "../../../components";
import { convertValue, formatDistance } from "../../../units";
import type { DistanceUnit } from "../../../units/unitSystem";
import { formatHitPercent } from "./formatHitPercent";

const PERCENT_DOMAIN = [
  { x: 0, y: 0 },
  { x: 0, y: 100 },
];

type Props = {
  curve: readonly HitCurvePoint[];
  /** Absent if the target is out of reach. */
  targetPoint: HitCurvePoint | undefined;
  distanceUnit: DistanceUnit;
};

export const HitCurveChart = ({ curve, targetPoint, distanceUnit }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const lastPoint = curve.at(-1);
  if (!lastPoint) return null;

  const convertPoint = ({ distanceM, probability }: HitCurvePoint): ChartPoint => ({
    x: convertValue(distanceM, "m", distanceUnit),
    y: 100 * probability,
  });
  const isPastCurve = targetPoint && targetPoint.distanceM > lastPoint.distanceM;
  const points = (isPastCurve ? [...curve, targetPoint] : curve).map(convertPoint);

  return (
    <View className="gap-1">
      <SectionHeader
        title={t("solver.hitChance.curve")}
        detail={t("solver.hitChance.curveAxes", { unit: distanceUnit })}
      />
      <LineChart
        summary={t("solver.hitChance.curveSummary", {
          percent: formatHitPercent(lastPoint.probability),
          distance: formatDistance(lastPoint.distanceM, distanceUnit),
        })}
        series={[{ points, tone: "accent" }]}
        height={136}
        domainPoints={PERCENT_DOMAIN}
        cursor={targetPoint && convertPoint(targetPoint)}
      />
    </View>
  );
};
