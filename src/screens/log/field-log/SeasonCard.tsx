import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateCullTotals } from "../../../analytics";
import { Card, Icon, Readout, ReadoutRow, SelectOverlay, Text } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { formatSeason } from "../../../services/reports/log";
import { convertValue, formatDecimal, NO_VALUE } from "../../../units";
import { FilterSummary } from "./FilterSummary";
import { SpeciesBar } from "./SpeciesBar";
import type { FieldLog, FieldLogQuery } from "./useFieldLog";

type Props = { fieldLog: FieldLog; onChange: (changes: FieldLogQuery) => void };

/** The totals of the listed entries, under the choice of a season. */
export const SeasonCard = ({ fieldLog, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const distanceUnit = useDisplayUnits().distance;
  const { season, seasonYears, filter, entries } = fieldLog;
  const { takenCount, shotCount, medianDistanceM, speciesTotals } = calculateCullTotals(entries);
  const takenText = t("log.number", { value: takenCount });
  const medianDistance =
    medianDistanceM === undefined
      ? { value: NO_VALUE }
      : {
          value: formatDecimal(convertValue(medianDistanceM, "m", distanceUnit), 0),
          unit: distanceUnit,
        };

  return (
    <Card tone="accent" className="gap-2">
      <View className="-mx-3 -mb-2 -mt-3 min-h-12 flex-row items-center gap-2 px-3 py-2">
        <View className="flex-1">
          <Text variant="strong">{formatSeason(season)}</Text>
          <FilterSummary filter={filter} />
        </View>
        <Icon icon={ChevronDown} tone="text" />
        <SelectOverlay
          label={t("log.season.label")}
          options={[...seasonYears, undefined].map((year) => ({
            value: String(year ?? "all"),
            label: formatSeason({ ...season, year }),
          }))}
          value={String(season.year ?? "all")}
          onChange={(value) => onChange({ seasonYear: value === "all" ? value : Number(value) })}
        />
      </View>
      <ReadoutRow>
        <Readout label={t("log.season.taken")} value={takenText} />
        <Readout
          label={t("log.season.hits")}
          value={takenText}
          unit={t("log.season.ofShots", { shotCount })}
        />
        <Readout label={t("log.season.medianRange")} {...medianDistance} />
      </ReadoutRow>
      {speciesTotals.some(({ species }) => species) &&
        speciesTotals.map((totals) => (
          <SpeciesBar
            key={totals.species ?? ""}
            totals={totals}
            fraction={totals.takenCount / takenCount}
          />
        ))}
    </Card>
  );
};
