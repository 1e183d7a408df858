import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type SolverSetup, useFlightLimits } from "../../hooks";
import { formatDistance, formatQuantity } from "../../units";
import { NoSolutionCard } from "./NoSolutionCard";

type Props = { setup: SolverSetup };

export const OutOfReachCard = ({ setup }: Props): ReactElement => {
  const { t } = useTranslation();
  const { distance } = setup.input;
  const reach = formatDistance(useFlightLimits(setup).reachM, distance.unit);

  return (
    <NoSolutionCard
      messages={[t("solver.outOfReach", { distance: formatQuantity(distance), reach })]}
    />
  );
};
