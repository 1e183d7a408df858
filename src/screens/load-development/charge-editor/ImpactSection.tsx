import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getChargeAlignment, listGroupImpacts, replaceShotValues } from "../../../analytics";
import {
  Button,
  GroupReadouts,
  ImpactCanvas,
  type MarkerMove,
  SectionHeader,
} from "../../../components";
import { formatMarkerLabel, listChargeMarkers } from "../../../services/reports";
import { TEST_PROCEDURES } from "../../../validation";
import { calculateInitialSpanMm, listLadderMarkers } from "../shared/targetMarkers";
import type { ChargeEditorProps } from "./chargeEditorProps";
import { SelectedShotSection } from "./SelectedShotSection";
import { useImpactEditing } from "./useImpactEditing";

export const ImpactSection = ({ test, charges, charge }: ChargeEditorProps): ReactElement => {
  const { t } = useTranslation();
  const { selectedIndex, unmarkedIndex, canUndo, selectShot, changeImpact, undoChange } =
    useImpactEditing(charge);
  const [drag, setDrag] = useState<MarkerMove>();
  const shots = drag
    ? replaceShotValues(charge.shots, drag.id, { impact: drag.impact })
    : charge.shots;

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
      {shots.length > 1 && (
        <GroupReadouts impacts={listGroupImpacts(shots)} distance={test.distance} />
      )}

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
