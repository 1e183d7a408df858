import FileText from "lucide-react-native/icons/file-text";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  type ChronographReading,
  createDefaultMapping,
  createReadings,
  type LoadTestRecords,
  planImport,
} from "../../../analytics";
import {
  Icon,
  ListRow,
  PrimaryAction,
  RecyclingList,
  Screen,
  SectionHeader,
} from "../../../components";
import { joinSummary } from "../../../units";
import { getChargeNoun } from "../../../validation";
import { ChargeSelector } from "./ChargeSelector";
import type { NamedSeries } from "./importSource";
import { MappingModeControl } from "./MappingModeControl";
import { PlanNotices } from "./PlanNotices";
import { ReadingRow } from "./ReadingRow";
import { type PreviewCallbacks, usePreviewActions } from "./usePreviewActions";

/** As `ListHeaderComponent`, its height would add to the rows that are drawn below the viewport. */
const HEADER_ITEM = "header";

type Item = ChronographReading | typeof HEADER_ITEM;

const getItemKey = (item: Item): string => (item === HEADER_ITEM ? item : String(item.id));
const getItemType = (item: Item): string => (item === HEADER_ITEM ? item : "reading");

type Props = Pick<LoadTestRecords, "test" | "charges"> &
  PreviewCallbacks & {
    fileName: string;
    series: readonly NamedSeries[];
  };

export const PreviewStep = ({
  test,
  charges,
  fileName,
  series,
  ...callbacks
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [readings, setReadings] = useState(() => createReadings(series));
  const [mapping, setMapping] = useState(() => createDefaultMapping(test, charges, series));
  const plan = planImport(readings, charges, mapping);
  const isEdited = readings.some(({ status, shotNumber }) => status !== "included" || !shotNumber);
  const { confirmImport, editSource } = usePreviewActions(plan, isEdited, callbacks);
  const noun = getChargeNoun(charges[0]);
  const hasSeveralSeries = series.length > 1;

  const header = (
    <View className="gap-3">
      <ListRow
        leading={<Icon icon={FileText} />}
        title={fileName}
        detail={joinSummary([
          hasSeveralSeries
            ? t("chronograph.series.count", { total: series.length })
            : series[0].name,
          t("chronograph.readingCount", {
            count: readings.filter(({ shotNumber }) => shotNumber).length,
          }),
        ])}
        onPress={editSource}
      />
      <MappingModeControl
        mode={mapping.mode}
        noun={noun}
        shotsPerCharge={test.shotsPerCharge}
        seriesCount={series.length}
        onChange={(mode) => setMapping({ ...mapping, mode })}
      />
      <ChargeSelector
        charges={charges}
        updatedCharges={plan.updatedCharges}
        unit={series[0].unit}
        selectedIndexes={mapping.chargeIndexes}
        onChange={(chargeIndexes) => setMapping({ ...mapping, chargeIndexes })}
      />
      <PlanNotices plan={plan} mapping={mapping} noun={noun} onUpdate={setReadings} />
      <SectionHeader
        title={t("chronograph.readings.title")}
        detail={t("chronograph.readings.hint")}
      />
    </View>
  );

  const renderReading = (reading: ChronographReading, index: number): ReactElement => (
    <ReadingRow
      reading={reading}
      isFirstInSeries={readings[index - 1]?.seriesIndex !== reading.seriesIndex}
      seriesName={hasSeveralSeries ? series[reading.seriesIndex].name : undefined}
      target={plan.targetsByReadingId.get(reading.id)}
      onUpdate={setReadings}
    />
  );

  return (
    <Screen
      title={t("chronograph.title")}
      helpArticleId="chronographImport"
      isScrollable={false}
      footer={
        <PrimaryAction
          label={t("chronograph.confirm", { count: plan.velocityCount })}
          isDisabled={plan.velocityCount === 0}
          onPress={confirmImport}
        />
      }
    >
      <RecyclingList<Item>
        data={[HEADER_ITEM, ...readings]}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item, index }) =>
          item === HEADER_ITEM ? header : renderReading(item, index - 1)
        }
      />
    </Screen>
  );
};
