import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { solveElevationMil } from "../../../ballistics";
import { FieldRow, QuantityField } from "../../../components";
import type { SolverSetup } from "../../../hooks";
import {
  DISTANCE_RULE,
  OBSERVED_ELEVATION_RULE,
  parseTruingDraft,
  type TruingDraft,
} from "../../../validation";
import { formatElevation } from "./formatElevation";

type Props = {
  setup: SolverSetup;
  draft: TruingDraft;
  onChange: (changes: Partial<TruingDraft>) => void;
};

export const ObservationFields = ({
  setup: { trajectoryInput },
  draft,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { distanceM, errors } = parseTruingDraft(draft);
  const { unit } = draft.elevation;
  const predictedMil =
    distanceM === undefined ? undefined : solveElevationMil(trajectoryInput, distanceM);

  return (
    <FieldRow>
      <QuantityField
        label={t("solver.truing.distance")}
        rule={DISTANCE_RULE}
        value={draft.distance}
        error={errors.distance}
        onChange={(distance) => onChange({ distance })}
      />
      <QuantityField
        label={t("solver.truing.elevation")}
        hint={t("solver.truing.elevationHint", {
          elevation: formatElevation(predictedMil, unit),
          unit,
        })}
        rule={OBSERVED_ELEVATION_RULE}
        value={draft.elevation}
        error={errors.elevation}
        onChange={(elevation) => onChange({ elevation })}
      />
    </FieldRow>
  );
};
