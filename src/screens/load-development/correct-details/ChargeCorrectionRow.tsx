import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isShotEntered } from "../../../analytics";
import { Button, FormQuantityField, Notice, Text } from "../../../components";
import { useAppNavigation, useIsCompactLayout } from "../../../hooks";
import { describeLimit } from "../../../services/reports";
import {
  CHARGE_RULE,
  type ChargeLimits,
  type ChargeResult,
  listExceededLimits,
} from "../../../validation";
import type { DetailsControl } from "./useCorrectedCharges";

type Props = { control: DetailsControl; charge: ChargeResult; limits: ChargeLimits };

export const ChargeCorrectionRow = ({
  control,
  charge: { testId, index, weight, shots },
  limits,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const number = index + 1;

  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-2">
        <Text variant="strong" tone="muted" className="min-w-6 pt-3" aria-hidden>
          {number}
        </Text>
        <View className="flex-1">
          <FormQuantityField
            control={control}
            name={`weights.${index}`}
            label={t("loadDevelopment.chargeNumber", { number })}
            isLabelHidden
            rule={CHARGE_RULE}
          />
        </View>
        <Button
          variant="subtle"
          className={isCompact ? "" : "min-w-32"}
          icon={isCompact ? undefined : Crosshair}
          label={t("loadDevelopment.correction.shotCount", {
            entered: shots.filter(isShotEntered).length,
            total: shots.length,
          })}
          accessibilityLabel={t("loadDevelopment.correction.editShots", { number })}
          onPress={() => navigation.navigate("CorrectShots", { testId, initialChargeIndex: index })}
        />
      </View>
      {listExceededLimits(weight, limits).map((limit) => (
        <Notice key={limit.kind} tone="danger" message={describeLimit(limit, "excess")} />
      ))}
    </View>
  );
};
