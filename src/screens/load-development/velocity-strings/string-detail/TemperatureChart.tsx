import { extent } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PowderSensitivityEstimate } from "../../../../analytics";
import type { ChartPoint } from "../../../../charts";
import { LineChart } from "../../../../components";
import { useDisplayUnits } from "../../../../hooks";
import { convertValue, formatQuantity } from "../../../../units";
import { ChartMarkers } from "./ChartMarkers";

const CHART_HEIGHT = 130;
const LINE_EXTENSION_C = 2;

type Props = { estimate: PowderSensitivityEstimate };

export const TemperatureChart = ({ estimate }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const { samples, interceptMps, sensitivityMpsPerC } = estimate;
  const createPoint = (temperatureC: number, velocityMps: number): ChartPoint => ({
    x: convertValue(temperatureC, "°C", units.temperature),
    y: convertValue(velocityMps, "m/s", units.velocity),
  });

  const points = samples.map(({ temperatureC, meanMps }) => createPoint(temperatureC, meanMps));
  const [minimumC = 0, maximumC = 0] = extent(samples, ({ temperatureC }) => temperatureC);
  const linePoints = [minimumC - LINE_EXTENSION_C, maximumC + LINE_EXTENSION_C].map(
    (temperatureC) => createPoint(temperatureC, interceptMps + sensitivityMpsPerC * temperatureC),
  );

  return (
    <LineChart
      summary={t("velocityStrings.temperature.summary", { total: samples.length })}
      height={CHART_HEIGHT}
      series={[{ points: linePoints, tone: "wind", isDashed: true }]}
      domainPoints={points}
      formatXTick={(value) => formatQuantity({ text: String(value), unit: units.temperature })}
      renderOverlay={(geometry) => <ChartMarkers points={points} geometry={geometry} />}
    />
  );
};
