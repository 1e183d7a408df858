import Minus from "lucide-react-native/icons/minus";
import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AngleMeter, Button, QuantityField, RulerDial } from "../../../components";
import { useSolverDraft } from "../../../hooks";
import { formatQuantity } from "../../../units";
import {
  LEVEL_SHOT_ANGLE,
  parseQuantity,
  parseShotAngleDeg,
  SHOT_ANGLE_RULE,
} from "../../../validation";

export const AngleFields = (): ReactElement => {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = useSolverDraft();
  const angleDeg = parseShotAngleDeg(draft.shotAngle);
  const setAngleDeg = (value: number): void =>
    updateDraft({ shotAngle: { text: String(value), unit: "°" } });

  return (
    <>
      <AngleMeter onRead={setAngleDeg} />
      <QuantityField
        label={t("solver.air.shotAngle")}
        hint={t("solver.angle.hint")}
        rule={SHOT_ANGLE_RULE}
        value={draft.shotAngle}
        error={errors.shotAngle}
        onChange={(shotAngle) => updateDraft({ shotAngle })}
      />
      <RulerDial
        accessibilityLabel={t("solver.angle.dial")}
        valueText={formatQuantity(draft.shotAngle)}
        value={parseQuantity(draft.shotAngle, SHOT_ANGLE_RULE).value ?? 0}
        onChange={setAngleDeg}
        minimum={SHOT_ANGLE_RULE.minimum}
        maximum={SHOT_ANGLE_RULE.maximum}
        step={1}
        decrementButton={{ icon: Minus, accessibilityLabel: t("solver.angle.decrease") }}
        incrementButton={{ icon: Plus, accessibilityLabel: t("solver.angle.increase") }}
        gestureTestId="shot-angle-dial"
      />
      <Button
        icon={MoveHorizontal}
        label={t("solver.angle.reset")}
        isDisabled={angleDeg === 0}
        onPress={() => updateDraft({ shotAngle: LEVEL_SHOT_ANGLE })}
      />
    </>
  );
};
