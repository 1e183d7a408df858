import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import { Text } from "../../../components";
import { type Correction, formatCorrection, formatDirectedCorrection } from "../../../units";
import { AnimatedText } from "./AnimatedText";
import { useShotFormatter } from "./useShotFormatter";
import type { ScoredShot } from "./useSimulatedShot";

type ColumnProps = { label: string; valueText: string; flex: number; children: ReactNode };

const ReadoutColumn = ({ label, valueText, flex, children }: ColumnProps): ReactElement => (
  <View accessible aria-label={`${label} ${valueText}`} style={{ flex, pointerEvents: "box-only" }}>
    <Text variant="label" tone="muted">
      {label}
    </Text>
    {children}
  </View>
);

type Props = { shot: ScoredShot; sharedShot: DerivedValue<ScoredShot>; windage: Correction };

/** The visible figures follow `sharedShot` during a drag. Screen readers get those of `shot`. */
export const ShotReadouts = ({ shot, sharedShot, windage }: Props): ReactElement => {
  const { t } = useTranslation();
  const formatShot = useShotFormatter();
  const sharedTexts = useDerivedValue(() => formatShot(sharedShot.get()));
  const { score, scoreName, offset, direction } = formatShot(shot);
  const clicks = formatDirectedCorrection(windage, "windage", "clicks");
  const clickUnit = t("tools.clickUnit", {
    count: Number(formatCorrection(windage, "clicks").magnitudeText),
  });

  return (
    <View className="flex-row">
      <ReadoutColumn label={t("tools.target.score")} valueText={`${score}, ${scoreName}`} flex={3}>
        <AnimatedText sharedTexts={sharedTexts} name="score" variant="value" tone="text" />
        <AnimatedText sharedTexts={sharedTexts} name="scoreName" variant="caption" tone="muted" />
      </ReadoutColumn>
      <ReadoutColumn label={t("tools.target.offset")} valueText={`${offset} ${direction}`} flex={7}>
        <AnimatedText sharedTexts={sharedTexts} name="offset" variant="value" tone="wind" />
        <AnimatedText sharedTexts={sharedTexts} name="direction" variant="caption" tone="muted" />
      </ReadoutColumn>
      <ReadoutColumn
        label={t("tools.target.requiredClicks")}
        valueText={`${clicks} ${clickUnit}`}
        flex={5}
      >
        <Text variant="value">{clicks}</Text>
        <Text variant="caption" tone="muted">
          {clickUnit}
        </Text>
      </ReadoutColumn>
    </View>
  );
};
