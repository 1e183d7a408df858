import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateCorrections, createShotModel, type TargetFace } from "../../../analytics";
import type { TrajectoryRow } from "../../../ballistics";
import { Button, Notice } from "../../../components";
import { useKeepScreenAwake } from "../../../hooks";
import { convertQuantity, formatDirectedCorrection } from "../../../units";
import type { Profile } from "../../../validation";
import { ShotReadouts } from "./ShotReadouts";
import { TargetView } from "./TargetView";
import { useSimulatedShot } from "./useSimulatedShot";
import { WindageDialCard } from "./WindageDialCard";

type Props = { profile: Profile; row: TrajectoryRow; face: TargetFace };

export const TargetSimulation = ({ profile: { rifle, load }, row, face }: Props): ReactElement => {
  const { t } = useTranslation();
  const corrections = calculateCorrections(row, rifle);
  const model = createShotModel(corrections);
  const holeDiameterMm = load.diameter ? convertQuantity(load.diameter, "mm") : 0;
  const { aim, dial, shot, sharedShot } = useSimulatedShot(model, face, holeDiameterMm);
  useKeepScreenAwake();

  return (
    <>
      <View className="gap-2">
        <TargetView face={face} aim={aim} aimStepMm={model.clickSizeMm} sharedShot={sharedShot} />
        <ShotReadouts
          face={face}
          shot={shot}
          sharedShot={sharedShot}
          windage={corrections.windage}
        />
      </View>
      <WindageDialCard
        dial={dial}
        clickValue={rifle.clickValue}
        requiredClickCount={model.requiredClickCount}
      />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="subtle"
          label={t("tools.target.centreAim")}
          onPress={aim.resetValue}
        />
        <Button
          className="flex-1"
          variant="subtle"
          label={t("tools.target.resetDial")}
          onPress={dial.resetValue}
        />
      </View>
      <Notice
        message={t("tools.target.elevation", {
          clicks: formatDirectedCorrection(corrections.elevation, "elevation", "clicks"),
        })}
      />
    </>
  );
};
