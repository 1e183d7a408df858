import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import type { TargetFace } from "../../../analytics";
import { ReadoutColumn } from "../../../components";
import { type Correction, formatCorrection, formatDirectedCorrection } from "../../../units";
import { AnimatedText } from "./AnimatedText";
import { useShotFormatter } from "./useShotFormatter";
import type { ScoredShot } from "./useSimulatedShot";

type Props = {
  face: TargetFace;
  shot: ScoredShot;
  sharedShot: DerivedValue<ScoredShot>;
  windage: Correction;
};

/** The visible figures follow `sharedShot` during a drag. Screen readers get those of `shot`. */
export const ShotReadouts = ({ face, shot, sharedShot, windage }: Props): ReactElement => {
  const { t } = useTranslation();
  const formatShot = useShotFormatter(face);
  const sharedTexts = useDerivedValue(() => formatShot(sharedShot.get()));
  const { score, scoreName, offset, offsetUnit } = formatShot(shot);
  const clicks = formatDirectedCorrection(windage, "windage", "clicks");
  const clickUnit = t("tools.clickUnit", {
    count: Number(formatCorrection(windage, "clicks").magnitudeText),
  });

  return (
    <View className="flex-row">
      <ReadoutColumn label={t("tools.target.score")} value={score} unit={scoreName} flex={3.5}>
        <AnimatedText sharedTexts={sharedTexts} name="score" variant="value" tone="text" />
        <AnimatedText sharedTexts={sharedTexts} name="scoreName" variant="caption" tone="muted" />
      </ReadoutColumn>
      <ReadoutColumn label={t("tools.target.offset")} value={offset} unit={offsetUnit} flex={6.5}>
        <AnimatedText sharedTexts={sharedTexts} name="offset" variant="value" tone="wind" />
        <AnimatedText sharedTexts={sharedTexts} name="offsetUnit" variant="caption" tone="muted" />
      </ReadoutColumn>
      <ReadoutColumn
        label={t("tools.target.requiredClicks")}
        value={clicks}
        unit={clickUnit}
        flex={5}
      />
    </View>
  );
};
