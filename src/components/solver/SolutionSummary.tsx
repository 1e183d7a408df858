import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { calculateCorrections, type SightCorrections } from "../../analytics";
import { type SolverSetup, useSolverSetup, useTargetRow } from "../../hooks";
import { countClickFractionDigits, formatDirectedCorrection, NO_VALUE } from "../../units";
import type { Profile } from "../../validation";
import { Card } from "../card/Card";
import { Readout, ReadoutRow } from "../readout/Readout";

const CorrectionPair = ({ corrections }: { corrections?: SightCorrections }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card tone={corrections ? "accent" : "danger"} className="py-1.5">
      <ReadoutRow>
        {(["elevation", "windage"] as const).map((axis) => {
          const correction = corrections?.[axis];
          return (
            <Readout
              key={axis}
              label={t(`solver.axes.${axis}`)}
              tone={axis === "elevation" ? "accent" : "wind"}
              value={
                correction
                  ? formatDirectedCorrection(
                      correction,
                      axis,
                      correction.clickValue.unit,
                      countClickFractionDigits(correction.clickValue),
                    )
                  : NO_VALUE
              }
              unit={correction?.clickValue.unit}
            />
          );
        })}
      </ReadoutRow>
    </Card>
  );
};

const SolvedCorrectionPair = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const row = useTargetRow(setup);
  return <CorrectionPair corrections={row && calculateCorrections(row, setup.profile.rifle)} />;
};

/** The correction in one line, for a sheet or screen whose fields change it. */
export const SolutionSummary = ({ profile }: { profile: Profile }): ReactElement => {
  const { setup } = useSolverSetup(profile);
  return setup ? <SolvedCorrectionPair setup={setup} /> : <CorrectionPair />;
};
