import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isShotEntered } from "../../../analytics";
import { Notice, Pressable, Text } from "../../../components";
import { useAppNavigation, useIsCompactLayout } from "../../../hooks";
import { describeLimit } from "../../../services/reports";
import {
  type ChargeLimits,
  type ChargeResult,
  getChargeNoun,
  listExceededLimits,
} from "../../../validation";
import type { DetailsControl } from "./useCorrectedCharges";
import { VariantField } from "./VariantField";

type Props = { control: DetailsControl; charge: ChargeResult; limits: ChargeLimits };

export const ChargeCorrectionRow = ({ control, charge, limits }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const { testId, index, weight, shots } = charge;
  const number = index + 1;
  const context = getChargeNoun(charge);

  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-2">
        <Text variant="strong" tone="muted" className="min-w-6 pt-3" aria-hidden>
          {number}
        </Text>
        <View className="flex-1">
          <VariantField
            control={control}
            index={index}
            label={t("loadDevelopment.chargeNumber", { number, context })}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t("loadDevelopment.correction.editShots", { number, context })}
          onPress={() => navigation.navigate("CorrectShots", { testId, initialChargeIndex: index })}
          className={`min-h-12 items-center justify-center border-2 border-border px-2 active:bg-accent/20 ${isCompact ? "" : "min-w-32 flex-row gap-2"}`}
        >
          <Text variant={isCompact ? "label" : "heading"} tone="accent">
            {t("loadDevelopment.shots")}
          </Text>
          <Text variant={isCompact ? "strongCaption" : "strong"} tone="accent">
            {`${shots.filter(isShotEntered).length}/${shots.length}`}
          </Text>
        </Pressable>
      </View>
      {listExceededLimits(weight, limits).map((limit) => (
        <Notice key={limit.kind} tone="danger" message={describeLimit(limit, "excess")} />
      ))}
    </View>
  );
};
