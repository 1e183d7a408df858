import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../overlays/Sheet";
import { AirFields } from "./AirFields";
import { StaleConditionPrompt } from "./StaleConditionPrompt";

/** Render it outside `SolverSetupGate`, which unmounts its children while a field is invalid. */
export const AirSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Sheet title={t("solver.air.title")} onClose={onClose}>
      <StaleConditionPrompt condition="air" />
      <AirFields />
    </Sheet>
  );
};
