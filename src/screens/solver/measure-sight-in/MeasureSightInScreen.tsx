import { range } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MeasurementEditor } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import type { ScreenProps } from "../../../types";

const MAXIMUM_HOLE_COUNT = 30;
const SHOTS = range(MAXIMUM_HOLE_COUNT).map((index) => ({
  label: String(index + 1),
  isFlyer: false,
}));

/**
 * It stores nothing: Sight in takes the result. It shows no clicks to the aim point, because the
 * group may belong elsewhere.
 */
export const MeasureSightInScreen = ({ route }: ScreenProps<"MeasureSightIn">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photoName, distance, measurement } = route.params;
  const name = t("log.sessionEditor.group.title", { number: 1 });
  const group = { name, distance, measurement, shots: SHOTS, hasOtherEntry: false };

  return (
    <MeasurementEditor
      setup={{ photoName, groups: [group], hasSharedAimPoint: false, minimumHoleCount: 1 }}
      groupKind="group"
      initialGroupIndex={0}
      onSaved={([changedMeasurement]) =>
        navigation.popTo("SightIn", { measurement: changedMeasurement }, { merge: true })
      }
    />
  );
};
