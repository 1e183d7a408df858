import { mean } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listVelocitiesMps } from "../../../analytics";
import { Pressable, SectionHeader, Text } from "../../../components";
import { useIsCompactLayout } from "../../../hooks";
import { formatVelocityFigure, joinSummary } from "../../../units";
import type { VelocityUnit } from "../../../units/unitSystem";
import {
  type ChargeResult,
  formatVariant,
  getChargeNoun,
  getVariant,
  type Variant,
} from "../../../validation";
import { SelectAllButton } from "./SelectAllButton";
import { toggleIndex } from "./toggleIndex";

const NARROW_CELL_CHARACTER_COUNT = 4;

const getCellWidthClass = (variants: readonly Variant[], isCompact: boolean): string => {
  if (variants.every(({ text }) => text.length <= NARROW_CELL_CHARACTER_COUNT)) return "w-1/4";
  if (!variants[0].unit) return "w-1/2";
  return isCompact ? "w-1/3" : "w-1/4";
};

type Props = {
  charges: readonly ChargeResult[];
  updatedCharges: readonly ChargeResult[];
  unit: VelocityUnit;
  selectedIndexes: readonly number[];
  onChange: (selectedIndexes: number[]) => void;
};

/** One checkbox per charge, with the average velocity that the import would give it. */
export const ChargeSelector = ({
  charges,
  updatedCharges,
  unit,
  selectedIndexes,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const variants = charges.map(getVariant);
  const widthClass = getCellWidthClass(variants, useIsCompactLayout());

  return (
    <>
      <SectionHeader
        title={t("loadDevelopment.charges", { context: getChargeNoun(charges[0]) })}
        detail={joinSummary([variants[0].unit, t("chronograph.charges.legend", { unit })])}
      />
      <View className="-m-1 flex-row flex-wrap">
        {charges.map(({ id, index }) => {
          const isSelected = selectedIndexes.includes(index);
          const shots = updatedCharges.find((charge) => charge.id === id)?.shots ?? [];
          const average = formatVelocityFigure(mean(listVelocitiesMps(shots)), unit);
          const detail = isSelected ? average : t("chronograph.charges.skipped");
          return (
            <View key={id} className={`p-1 ${widthClass}`}>
              <Pressable
                role="checkbox"
                aria-checked={isSelected}
                aria-label={`${formatVariant(variants[index])}, ${detail}`}
                onPress={() => onChange(toggleIndex(selectedIndexes, index))}
                className={`min-h-12 grow items-center justify-center border-2 py-1 active:opacity-70 ${isSelected ? "border-accent bg-accent/15" : "border-border"}`}
              >
                <Text
                  variant="strong"
                  tone={isSelected ? "accent" : "muted"}
                  className="text-center"
                >
                  {variants[index].text}
                </Text>
                <Text variant="caption" tone={isSelected ? "text" : "muted"}>
                  {detail}
                </Text>
              </Pressable>
            </View>
          );
        })}
        <View className="min-w-[25%] flex-1 p-1">
          <SelectAllButton
            className="grow"
            itemCount={charges.length}
            selectedCount={selectedIndexes.length}
            onChange={onChange}
          />
        </View>
      </View>
    </>
  );
};
