import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isShotEntered } from "../../../analytics";
import { Button, FormQuantityField, Text } from "../../../components";
import { useAppNavigation, useIsCompactLayout } from "../../../hooks";
import { CHARGE_RULE, type ChargeResult, type TestDetails } from "../../../validation";

type Props = { control: Control<TestDetails>; charge: ChargeResult };

export const ChargeCorrectionRow = ({
  control,
  charge: { testId, index, shots },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const number = index + 1;

  return (
    <View className="flex-row items-start gap-2">
      <Text variant="heading" tone="muted" className="min-w-6 pt-3" aria-hidden>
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
  );
};
