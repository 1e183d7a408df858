import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateCorrections, createShotModel, findNearestFace } from "../../../analytics";
import type { TrajectoryRow } from "../../../ballistics";
import { Button, Text } from "../../../components";
import { type SolverSetup, useKeepScreenAwake } from "../../../hooks";
import { convertQuantity, formatDirectedCorrection } from "../../../units";
import { FaceCard } from "./FaceCard";
import type { FaceSelection } from "./FaceSheet";
import { ShotReadouts } from "./ShotReadouts";
import { TargetView } from "./TargetView";
import { useSimulatedShot } from "./useSimulatedShot";
import { WindageDialCard } from "./WindageDialCard";

type Props = { setup: SolverSetup; row: TrajectoryRow };

export const TargetSimulation = ({ setup, row }: Props): ReactElement => {
  const { t } = useTranslation();
  const { rifle, load } = setup.profile;
  const [selection, setSelection] = useState<FaceSelection>({ discipline: "targetRifle" });
  const face = findNearestFace(selection.discipline, selection.distanceM ?? row.distanceM);
  const corrections = useMemo(() => calculateCorrections(row, rifle), [row, rifle]);
  const model = useMemo(() => createShotModel(corrections), [corrections]);
  const holeDiameterMm = load.diameter ? convertQuantity(load.diameter, "mm") : 0;
  const { aim, dial, shot, sharedShot } = useSimulatedShot(model, face, holeDiameterMm);
  useKeepScreenAwake();

  return (
    <>
      <FaceCard input={setup.input} face={face} selection={selection} onChange={setSelection} />
      <View className="gap-1">
        <TargetView face={face} aim={aim} aimStepMm={model.clickSizeMm} sharedShot={sharedShot} />
        <Text variant="caption" tone="muted">
          {t("tools.target.elevation", {
            clicks: formatDirectedCorrection(corrections.elevation, "elevation", "clicks"),
          })}
        </Text>
        <ShotReadouts shot={shot} sharedShot={sharedShot} windage={corrections.windage} />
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
    </>
  );
};
