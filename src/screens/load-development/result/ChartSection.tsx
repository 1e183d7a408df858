import { extent } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LegendEntry, LineChart, SectionHeader } from "../../../components";
import type { ResultChart } from "../../../services/reports";
import { formatTrimmedDecimal } from "../../../units";

const CHART_HEIGHT = 180;
const SERIES_STYLES = [
  { tone: "accent", marker: "square", isDashed: false, swatchClass: "size-2.5 bg-accent" },
  { tone: "wind", marker: "circle", isDashed: true, swatchClass: "size-2.5 rounded-full bg-wind" },
] as const;

export const ChartSection = ({ chart }: { chart: ResultChart }): ReactElement => {
  const { t } = useTranslation();
  const { title, unit, axes, nodeBand } = chart;
  const series = chart.series.map((entry, index) => ({ ...entry, ...SERIES_STYLES[index] }));
  const summaries = series.map(({ label, points }) => {
    const [minimum, maximum] = extent(points, ({ y }) => y).map((value = 0) =>
      formatTrimmedDecimal(value, 1),
    );
    return t("loadDevelopment.charts.summary", { series: label, minimum, maximum, unit });
  });

  return (
    <View className="gap-2">
      <SectionHeader title={title} detail={t("loadDevelopment.charts.axes", { unit })} />
      <View className="flex-row flex-wrap gap-x-3" aria-hidden>
        {series.map(({ label, tone, swatchClass }) => (
          <LegendEntry key={label} label={label} tone={tone} swatchClass={swatchClass} />
        ))}
        {nodeBand && (
          <LegendEntry
            label={t("loadDevelopment.charts.node")}
            swatchClass="size-2.5 bg-muted/40"
          />
        )}
      </View>
      <LineChart
        {...axes}
        summary={summaries.join(" ")}
        series={series}
        band={nodeBand}
        height={CHART_HEIGHT}
      />
    </View>
  );
};
