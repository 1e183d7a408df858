import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Icon,
  ListRow,
  PrimaryAction,
  RecyclingList,
  Screen,
  SectionHeader,
  Text,
} from "../../../components";
import { formatSeriesName, type ImportSource, listSelectedSeries } from "./importSource";
import { SelectAllButton } from "./SelectAllButton";
import { SeriesRow } from "./SeriesRow";
import { toggleIndex } from "./toggleIndex";
import { UnitQuestion } from "./UnitQuestion";
import { useBackOverride } from "./useBackOverride";

/** `onChange(undefined)` discards the file. */
type Props = { source: ImportSource; onChange: (source: ImportSource | undefined) => void };

export const SeriesStep = ({ source, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { file, seriesIndexes, fallbackUnit } = source;
  const hasSeveralSeries = file.series.length > 1;
  const selectSeries = (indexes: number[]): void => onChange({ ...source, seriesIndexes: indexes });
  const discardFile = (): void => onChange(undefined);
  useBackOverride(discardFile);

  const header = (
    <View className="gap-3 pb-3">
      <ListRow
        leading={<Icon icon={FileText} />}
        title={file.fileName}
        detail={t("chronograph.file.chooseAnother")}
        onPress={discardFile}
      />
      {file.series.some(({ unit }) => unit === null) && (
        <UnitQuestion
          unit={fallbackUnit}
          onChange={(unit) => onChange({ ...source, fallbackUnit: unit })}
        />
      )}
      <SectionHeader
        title={t("chronograph.series.title")}
        detail={t("chronograph.series.selection", {
          selected: seriesIndexes.length,
          total: file.series.length,
        })}
      />
      {hasSeveralSeries && (
        <Text variant="caption" tone="muted">
          {t("chronograph.series.hint")}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      title={t("chronograph.title")}
      helpArticleId="chronographImport"
      isScrollable={false}
      footer={
        <>
          {hasSeveralSeries && (
            <SelectAllButton
              className="flex-1"
              itemCount={file.series.length}
              selectedCount={seriesIndexes.length}
              onChange={selectSeries}
            />
          )}
          <PrimaryAction
            label={t("chronograph.series.confirm")}
            isDisabled={!listSelectedSeries(source)}
            onPress={() => onChange({ ...source, isConfirmed: true })}
          />
        </>
      }
    >
      <RecyclingList
        data={file.series}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <SeriesRow
            name={formatSeriesName(file, index)}
            velocities={item.velocities}
            unit={item.unit ?? fallbackUnit}
            selectionIndex={seriesIndexes.indexOf(index)}
            onPress={() => selectSeries(toggleIndex(seriesIndexes, index))}
          />
        )}
      />
    </Screen>
  );
};
