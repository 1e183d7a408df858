import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSolverDraft } from "../../hooks";
import { formatQuantity } from "../../units";
import {
  DISTANCE_RULE,
  getRangeInUnit,
  parseQuantity,
  type ProjectileType,
} from "../../validation";
import { RulerDial } from "../ruler-dial/RulerDial";

const DIAL_STEPS: Record<ProjectileType, number> = { bullet: 5, pellet: 1 };

type Props = { projectile: ProjectileType };

/** Sets the solver's target distance, always to a valid value. */
export const DistanceDial = ({ projectile }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, updateDraft } = useSolverDraft();
  const { unit } = draft.distance;
  const range = getRangeInUnit(DISTANCE_RULE, unit);
  const minimum = Math.ceil(range.minimum);

  return (
    <RulerDial
      accessibilityLabel={t("solver.distance.dial")}
      valueText={formatQuantity(draft.distance)}
      value={parseQuantity(draft.distance, DISTANCE_RULE).value ?? minimum}
      onChange={(value) => updateDraft({ distance: { text: String(value), unit } })}
      minimum={minimum}
      maximum={Math.floor(range.maximum)}
      step={DIAL_STEPS[projectile]}
      decrementButton={{ icon: Minus, accessibilityLabel: t("solver.distance.decrease") }}
      incrementButton={{ icon: Plus, accessibilityLabel: t("solver.distance.increase") }}
      gestureTestId="distance-dial"
    />
  );
};
