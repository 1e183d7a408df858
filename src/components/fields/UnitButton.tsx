import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Unit } from "../../units";
import { Pressable } from "../pressable/Pressable";
import { Text } from "../text/Text";

type Props = { fieldLabel: string; unit: Unit; onPress: () => void };

export const UnitButton = ({ fieldLabel, unit, onPress }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t("common.unitButton", { field: fieldLabel, unit })}
      accessibilityHint={t("common.unitButtonHint")}
      hitSlop={{ left: 10, right: 8, top: 2, bottom: 2 }}
      onPress={onPress}
      className="min-h-11 min-w-[30px] items-end justify-center pl-1 pr-2 active:bg-accent/20"
    >
      <Text variant="caption" tone="muted" className="underline">
        {unit}
      </Text>
    </Pressable>
  );
};
