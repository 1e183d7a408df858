import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useOverlays } from "../../../hooks";
import { describeRecipeExcess } from "../../../services/reports/rifles";
import {
  CHARGE_RULE,
  type Load,
  parseQuantityField,
  PROJECTILE_WEIGHT_RULE,
} from "../../../validation";
import { useExceededRecipeLimit } from "../useExceededRecipeLimit";
import type { LoadSectionProps } from "./loadSectionProps";

type ChargeCheck = {
  /** Names the limit that the typed charge exceeds. */
  excessMessage: string | undefined;
  /** Resolves to `true` if there is no excess, or if the user accepts it. */
  confirmCharge: () => Promise<boolean>;
};

export const useChargeCheck = (
  { control }: LoadSectionProps["form"],
  identity: Pick<Load, "id" | "rifleId">,
): ChargeCheck => {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const [projectile, originLoadId, weight, powder, charge] = useWatch({
    control,
    name: ["projectile", "originLoadId", "weight", "recipe.powder", "recipe.charge"],
  });
  const recipe = {
    powder: powder.trim() || undefined,
    charge: parseQuantityField(charge, CHARGE_RULE).value,
  };
  const exceededLimit = useExceededRecipeLimit({
    ...identity,
    originLoadId,
    weight: parseQuantityField(weight, PROJECTILE_WEIGHT_RULE).value,
    recipe: projectile === "bullet" ? recipe : undefined,
  });
  const excessMessage = exceededLimit && describeRecipeExcess(recipe, exceededLimit);

  const confirmCharge = async (): Promise<boolean> =>
    excessMessage === undefined ||
    showDialog({
      icon: TriangleAlert,
      title: t("rifles.recipe.limit.question"),
      message: `${excessMessage} ${t("rifles.recipe.limit.advice")}`,
      confirmLabel: t("rifles.recipe.limit.confirm"),
      cancelLabel: t("rifles.recipe.limit.cancel"),
      isDestructive: true,
    });

  return { excessMessage, confirmCharge };
};
