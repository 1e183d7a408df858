import { useTranslation } from "react-i18next";

import { useClockValue, useSolverDraft } from "../../hooks";
import { calculateAgeHours, type ConditionName, isStale } from "../../validation";

const HOURS_PER_DAY = 24;

/** "Air is 3 days old", or `undefined` while the condition is recent. */
export const useStaleConditionLabel = (condition: ConditionName): string | undefined => {
  const { t } = useTranslation();
  const editedAt = useSolverDraft().draft[`${condition}EditedAt`];
  const ageHours = useClockValue((currentTimeMs) => calculateAgeHours(editedAt, currentTimeMs));
  if (!isStale(ageHours)) return undefined;

  const name = t(`solver.${condition}.title`);
  if (ageHours === Infinity) return t("solver.age.unknown", { name });
  return ageHours < HOURS_PER_DAY
    ? t("solver.age.hours", { name, count: ageHours })
    : t("solver.age.days", { name, count: Math.floor(ageHours / HOURS_PER_DAY) });
};
