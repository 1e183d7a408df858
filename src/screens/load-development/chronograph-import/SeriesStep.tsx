import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Icon,
  ListRow,
  Notice,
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

type Props = {
  source: ImportSource;
  hint: string;
  /** Why the selection cannot be confirmed. */
  error: string | undefined;
  /** `undefined` discards the file. */
  onChange: (source: ImportSource | undefined) => void;
};

export const SeriesStep = ({ source, hint, error, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { file, refusals, seriesIndexes, fallbackUnit } = source;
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
      {refusals.map((message, index) => (
        <Notice key={index} tone="wind" message={message} />
      ))}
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
          {hint}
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
            isDisabled={!listSelectedSeries(source) || error !== undefined}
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
      {error !== undefined && (
        <View className="pb-3">
          <Notice tone="danger" message={error} />
        </View>
      )}
    </Screen>
  );
};
