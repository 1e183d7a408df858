import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { calculateCorrections, createSightSetting } from "../../../../analytics";
import { integrateFlight } from "../../../../ballistics";
import {
  AXIS_TONES,
  Card,
  FieldRow,
  Notice,
  Readout,
  SolutionContext,
} from "../../../../components";
import { useSolverSetup } from "../../../../hooks";
import { formatSightSetting, SIGHT_AXES } from "../../../../services/reports/score-book";
import { type Profile, type SightSetting, ZERO_SIGHT_SETTING } from "../../../../validation";

type Props = { profile: Profile; distanceM: number; onSolved: (setting: SightSetting) => void };

/** Shows the solver's setting, and reports it to `onSolved`. On unmount it reports zero. */
export const SolverSetting = ({ profile, distanceM, onSolved }: Props): ReactElement => {
  const { t } = useTranslation();
  const { setup } = useSolverSetup(profile);
  const { rifle } = profile;
  const row =
    setup && integrateFlight(setup.trajectoryInput, setup.boreAngleRad, [distanceM]).at(0);
  const setting = row ? createSightSetting(calculateCorrections(row, rifle)) : ZERO_SIGHT_SETTING;
  const { windage, elevation } = setting;

  useEffect(() => {
    onSolved({ windage, elevation });
    return () => onSolved(ZERO_SIGHT_SETTING);
  }, [onSolved, windage, elevation]);

  if (!setup || !row) return <Notice message={t("log.scoreBook.editor.noSolution")} />;
  return (
    <Card className="gap-2">
      <FieldRow>
        {SIGHT_AXES.map((axis) => (
          <Readout
            key={axis}
            label={t(`log.scoreBook.axes.${axis}`)}
            value={formatSightSetting(setting[axis], rifle.clickValue, axis)}
            unit={rifle.clickValue.unit}
            tone={AXIS_TONES[axis]}
          />
        ))}
      </FieldRow>
      <SolutionContext setup={setup} />
    </Card>
  );
};
