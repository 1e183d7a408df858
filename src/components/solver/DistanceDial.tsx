import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatQuantity } from "../../units";
import {
  DISTANCE_RULE,
  getRangeInUnit,
  parseQuantity,
  type ProjectileType,
  type SolverInput,
} from "../../validation";
import { RulerDial } from "../ruler-dial/RulerDial";

const DIAL_STEPS: Record<ProjectileType, number> = { bullet: 5, pellet: 1 };

type Distance = SolverInput["distance"];
type Props = {
  projectile: ProjectileType;
  distance: Distance;
  onChange: (distance: Distance) => void;
};

/** `onChange` receives only valid distances, even while `distance` is invalid. */
export const DistanceDial = ({ projectile, distance, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { unit } = distance;
  const range = getRangeInUnit(DISTANCE_RULE, unit);
  const minimum = Math.ceil(range.minimum);

  return (
    <RulerDial
      accessibilityLabel={t("solver.distance.dial")}
      valueText={formatQuantity(distance)}
      value={parseQuantity(distance, DISTANCE_RULE).value ?? minimum}
      onChange={(value) => onChange({ text: String(value), unit })}
      minimum={minimum}
      maximum={Math.floor(range.maximum)}
      step={DIAL_STEPS[projectile]}
      decrementButton={{ icon: Minus, accessibilityLabel: t("solver.distance.decrease") }}
      incrementButton={{ icon: Plus, accessibilityLabel: t("solver.distance.increase") }}
      gestureTestId="distance-dial"
    />
  );
};
