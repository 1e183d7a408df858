import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type TextStyle, View } from "react-native";

import { isChargeSaved } from "../../../analytics";
import { Badge, Notice, Text } from "../../../components";
import { describeLimit } from "../../../services/reports";
import {
  type ChargeLimits,
  formatChargeName,
  getChargeNoun,
  getVariant,
  listExceededLimits,
  type Variant,
} from "../../../validation";
import { ChargeProgressBar } from "../shared/ChargeProgressBar";
import { DistanceShot } from "../shared/DistanceShot";
import type { ChargeEditorProps } from "./chargeEditorProps";
import { DistanceButton } from "./DistanceButton";

const QUANTITY_STYLE: TextStyle = { fontSize: 34, lineHeight: 48 };

const VariantTitle = ({ text, unit }: Variant): ReactElement =>
  unit ? (
    <>
      <Text variant="value" tone="accent" maxFontSizeMultiplier={1} style={QUANTITY_STYLE}>
        {text}
      </Text>
      <Text variant="caption" tone="muted">
        {unit}
      </Text>
    </>
  ) : (
    <Text
      variant="value"
      tone="accent"
      maxFontSizeMultiplier={1}
      numberOfLines={2}
      className="my-2 shrink"
    >
      {text}
    </Text>
  );

type Props = ChargeEditorProps & { limits: ChargeLimits };

export const ChargeHeader = ({ test, charges, charge, limits }: Props): ReactElement => {
  const { t } = useTranslation();
  const isRecording = test.status === "recording";
  const exceededLimit = listExceededLimits(charge.weight, limits).at(0);
  const position = t("loadDevelopment.recording.position", {
    number: charge.index + 1,
    total: charges.length,
    context: getChargeNoun(charge),
  });

  return (
    <View className="gap-1">
      <View className="flex-row justify-between gap-2">
        <View
          accessible
          aria-label={`${position}: ${formatChargeName(charge)}`}
          aria-live="polite"
          className="flex-1"
        >
          <Text variant="strongCaption" tone="muted" className="pt-0.5">
            {position}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <VariantTitle {...getVariant(charge)} />
            {isRecording && isChargeSaved(charge) && (
              <Badge tone="accent" label={t("loadDevelopment.recording.saved")} />
            )}
          </View>
        </View>
        {isRecording ? (
          <DistanceButton test={test} />
        ) : (
          <DistanceShot distance={test.distance} className="items-end gap-2" />
        )}
      </View>
      <ChargeProgressBar charges={charges} currentIndex={charge.index} />
      {isRecording && exceededLimit && (
        <Notice tone="danger" message={describeLimit(exceededLimit, "warning")} />
      )}
      {isRecording && !exceededLimit && charge.hasPressureSigns && (
        <Notice tone="danger" message={t("comparison.pressureWarning")} />
      )}
    </View>
  );
};
