import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { calculateCorrections, createSightSetting } from "../../../../analytics";
import { integrateFlight } from "../../../../ballistics";
import { Notice, SolutionContext } from "../../../../components";
import { useSolverSetup } from "../../../../hooks";
import type { Profile, SightSetting } from "../../../../validation";
import { StartingSettingCard } from "./StartingSettingCard";

type Props = { profile: Profile; distanceM: number; onChange: (setting: SightSetting) => void };

export const SolverSetting = ({ profile, distanceM, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { setup } = useSolverSetup(profile);
  const row =
    setup && integrateFlight(setup.trajectoryInput, setup.boreAngleRad, [distanceM]).at(0);
  if (!setup || !row) return <Notice message={t("log.scoreBook.editor.noSolution")} />;

  return (
    <StartingSettingCard
      setting={createSightSetting(calculateCorrections(row, profile.rifle))}
      clickValue={profile.rifle.clickValue}
      onChange={onChange}
    >
      <SolutionContext setup={setup} />
    </StartingSettingCard>
  );
};
