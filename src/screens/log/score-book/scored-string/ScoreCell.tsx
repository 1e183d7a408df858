import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ShotSlot } from "../../../../analytics";
import { Pressable, Text } from "../../../../components";
import { describeSlot } from "../../../../services/reports/score-book";
import type { ImpactScore } from "../../../../validation";

type Props = {
  slot: ShotSlot;
  /** `undefined` until the shot is fired. */
  score: ImpactScore | undefined;
  isNext: boolean;
  onPress: () => void;
};

export const ScoreCell = ({ slot, score, isNext, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const isEnabled = score !== undefined || isNext;
  const label = score
    ? t("log.scoreBook.plot.shot", { slot: describeSlot(slot), score })
    : t("log.scoreBook.plot.nextShot", { slot: describeSlot(slot) });

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-hidden={!isEnabled}
      disabled={!isEnabled}
      onPress={onPress}
      className={`min-h-12 grow items-center active:bg-accent/20 ${isNext ? "border-2 border-accent" : "border-b border-r border-border/50 pt-0.5"}`}
    >
      <Text variant="caption" tone="muted">
        {slot.label}
      </Text>
      <Text variant="strong" tone={slot.role === "sighter" ? "wind" : "text"}>
        {score}
      </Text>
    </Pressable>
  );
};
