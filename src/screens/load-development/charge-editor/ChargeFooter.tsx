import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton } from "../../../components";
import { useIsCompactLayout } from "../../../hooks";
import { type ChargeResult, getChargeNoun } from "../../../validation";

type Props = {
  charge: ChargeResult;
  chargeCount: number;
  onSelect: (chargeIndex: number) => void;
  /** The button between previous and next. */
  action: { label: string; shortLabel?: string; onPress: () => void };
  primaryButton: "action" | "next" | "none";
};

/** Previous and next wrap around for round-robin firing. No button changes its position. */
export const ChargeFooter = ({
  charge,
  chargeCount,
  onSelect,
  action,
  primaryButton,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const context = getChargeNoun(charge);
  const nextLabel = t("loadDevelopment.recording.next", { context });

  return (
    <View className="flex-1 flex-row gap-2">
      <IconButton
        className="self-center"
        icon={ChevronLeft}
        accessibilityLabel={t("loadDevelopment.recording.previous", { context })}
        onPress={() => onSelect((charge.index + chargeCount - 1) % chargeCount)}
      />
      <Button
        className="flex-1"
        variant={primaryButton === "action" ? "primary" : "secondary"}
        label={isCompact ? (action.shortLabel ?? action.label) : action.label}
        accessibilityLabel={action.label}
        onPress={action.onPress}
      />
      <Button
        className="flex-1"
        variant={primaryButton === "next" ? "primary" : "secondary"}
        label={isCompact ? t("common.next") : nextLabel}
        accessibilityLabel={nextLabel}
        onPress={() => onSelect((charge.index + 1) % chargeCount)}
      />
    </View>
  );
};
