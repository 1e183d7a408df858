import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pressable, Text } from "../../../../components";
import { formatQuantity, joinSummary } from "../../../../units";
import type { AirConditions } from "../../../../validation";

type Props = { name: string; air: AirConditions; onEditAir: () => void };

export const StageHeading = ({ name, air, onEditAir }: Props): ReactElement => {
  const { t } = useTranslation();
  const airText = joinSummary([air.temperature, air.pressure].map(formatQuantity));

  return (
    <View className="-mb-3 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text role="heading" variant="strong" className="max-w-full shrink">
        {name}
      </Text>
      <Pressable
        role="button"
        aria-label={`${t("solver.air.title")}: ${airText}`}
        onPress={onEditAir}
        className="min-h-12 justify-center active:bg-accent/20"
      >
        <Text variant="caption" tone="muted" className="underline">
          {airText}
        </Text>
      </Pressable>
    </View>
  );
};
