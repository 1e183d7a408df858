import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSolverDraft } from "../../../hooks";
import { describeSlope } from "../../../services/reports";
import { NO_VALUE } from "../../../units";
import { parseShotAngleDeg } from "../../../validation";
import { ConditionTile } from "./ConditionTile";

type Props = { onPress: () => void };

export const AngleTile = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const angleDeg = parseShotAngleDeg(useSolverDraft().draft.shotAngle);
  const slope = angleDeg === undefined ? undefined : describeSlope(angleDeg);
  const tone = angleDeg ? "wind" : undefined;

  return (
    <ConditionTile
      title={t("solver.angle.title")}
      value={slope?.angle ?? NO_VALUE}
      detail={slope?.direction ?? NO_VALUE}
      valueTone={tone}
      borderTone={tone}
      hasError={!slope}
      onPress={onPress}
    />
  );
};
