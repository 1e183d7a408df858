import { useTranslation } from "react-i18next";

import { type SolverSetup, useFlightLimits } from "../../hooks";
import { formatDistance, formatQuantity } from "../../units";

export const useOutOfReachMessage = (setup: SolverSetup): string => {
  const { t } = useTranslation();
  const { distance } = setup.input;
  const reach = formatDistance(useFlightLimits(setup).reachM, distance.unit);
  return t("solver.outOfReach", { distance: formatQuantity(distance), reach });
};
