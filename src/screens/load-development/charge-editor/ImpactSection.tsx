import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getChargeAlignment, listGroupImpacts, replaceShotValues } from "../../../analytics";
import {
  AimCorrection,
  Button,
  GroupReadouts,
  ImpactCanvas,
  type MarkerMove,
  SectionHeader,
} from "../../../components";
import { formatMarkerLabel, listChargeMarkers } from "../../../services/reports";
import { type Rifle, TEST_PROCEDURES } from "../../../validation";
import { calculateInitialSpanMm, listLadderMarkers } from "../shared/targetMarkers";
import type { ChargeEditorProps } from "./chargeEditorProps";
import { SelectedShotSection } from "./SelectedShotSection";
import { useImpactEditing } from "./useImpactEditing";

type Props = ChargeEditorProps & Pick<Rifle, "clickValue">;

export const ImpactSection = ({ test, charges, charge, clickValue }: Props): ReactElement => {
  const { t } = useTranslation();
  const { selectedIndex, unmarkedIndex, canUndo, selectShot, changeImpact, undoChange } =
    useImpactEditing(charge);
  const [drag, setDrag] = useState<MarkerMove>();
  const shots = drag
    ? replaceShotValues(charge.shots, drag.id, { impact: drag.impact })
    : charge.shots;
  const groupImpacts = listGroupImpacts(shots);
  const otherCharges = TEST_PROCEDURES[test.type].hasSharedTarget
    ? charges.filter(({ id }) => id !== charge.id)
    : [];
  const canAdd = unmarkedIndex !== undefined;
  const formatLabel = (shotIndex: number): string =>
    formatMarkerLabel(test, charge.index, shotIndex);

  return (
    <>
      <SectionHeader
        title={t("loadDevelopment.recording.impacts")}
        detail={
          canAdd
            ? t("loadDevelopment.recording.tapToMark", { label: formatLabel(unmarkedIndex) })
            : t("loadDevelopment.recording.dragToAdjust")
        }
      />
      <ImpactCanvas
        markers={listChargeMarkers(test, charge)}
        contextMarkers={listLadderMarkers(test, otherCharges)}
        selectedId={selectedIndex}
        initialSpanMm={calculateInitialSpanMm(test)}
        contentKey={charge.id}
        photoAlignment={getChargeAlignment(test, charges, charge)}
        onAdd={canAdd ? (impact) => changeImpact(unmarkedIndex, impact) : undefined}
        onSelect={selectShot}
        onDragChange={setDrag}
        onMove={({ id, impact }) => changeImpact(id, impact)}
      />
      <GroupReadouts impacts={groupImpacts} distance={test.distance} />
      <AimCorrection impacts={groupImpacts} distance={test.distance} clickValue={clickValue} />
      <View className="flex-row gap-2">
        <Button
          className="shrink grow"
          variant="subtle"
          icon={Undo}
          label={t("loadDevelopment.recording.undo")}
          isDisabled={!canUndo}
          onPress={undoChange}
        />
        <Button
          className="shrink grow"
          variant="subtle"
          icon={Trash}
          label={t("loadDevelopment.recording.removeImpact", { label: formatLabel(selectedIndex) })}
          isDisabled={!shots[selectedIndex].impact}
          onPress={() => changeImpact(selectedIndex, undefined)}
        />
      </View>
      <SelectedShotSection charge={charge} selectedIndex={selectedIndex} onSelect={selectShot} />
    </>
  );
};
