import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { calculateMuzzleEnergyJ } from "../../../analytics";
import { Text } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { convertQuantity, formatEnergy, formatQuantity } from "../../../units";
import { parseQuantityField, PROJECTILE_WEIGHT_RULE, VELOCITY_RULE } from "../../../validation";
import type { LoadSectionProps } from "./loadSectionProps";

/** A box or an air rifle states its energy, so this exposes a weight or velocity in the wrong unit. */
export const MuzzleEnergyCaption = ({
  form: { control },
}: LoadSectionProps): ReactElement | null => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().energy;
  const [weightField, velocityField] = useWatch({ control, name: ["weight", "muzzleVelocity"] });
  const weight = parseQuantityField(weightField, PROJECTILE_WEIGHT_RULE).value;
  const velocity = parseQuantityField(velocityField, VELOCITY_RULE).value;
  if (!weight || !velocity) return null;

  const text = formatEnergy(calculateMuzzleEnergyJ(weight, convertQuantity(velocity, "m/s")), unit);
  return (
    <Text variant="caption" tone="muted" className="-mt-2">
      {t("rifles.loadEditor.muzzleEnergy", { energy: formatQuantity({ text, unit }) })}
    </Text>
  );
};
