import { range } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MeasurableGroup } from "../../../analytics";
import { MeasurementEditor } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import type { ScreenProps, SessionGroupSummary } from "../../../types";
import { SESSION_GROUP_SHOT_COUNT_RULE } from "../../../validation";
import { useClickValue } from "../useClickValue";

const SHOTS = range(SESSION_GROUP_SHOT_COUNT_RULE.maximum).map((index) => ({
  label: String(index + 1),
  isFlyer: false,
}));

/** It stores nothing: the session editor takes the result into its form. */
export const MeasureGroupsScreen = ({ route }: ScreenProps<"MeasureGroups">): ReactElement => {
  const { groups, rifleId, photoName, initialGroupIndex } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const clickValue = useClickValue(rifleId);

  const createGroup = (group: SessionGroupSummary, index: number): MeasurableGroup => {
    const { distanceM, measurement, hasTypedSize } = group;
    const isOnOtherPhoto =
      measurement !== undefined && measurement.alignment.photoName !== photoName;
    return {
      name: t("log.sessionEditor.group.title", { number: index + 1 }),
      distance: distanceM === undefined ? undefined : { text: String(distanceM), unit: "m" },
      shots: SHOTS,
      measurement: isOnOtherPhoto ? undefined : measurement,
      hasOtherEntry: hasTypedSize || isOnOtherPhoto,
    };
  };

  return (
    <MeasurementEditor
      setup={{
        photoName,
        groups: groups.map(createGroup),
        hasSharedAimPoint: false,
        minimumHoleCount: SESSION_GROUP_SHOT_COUNT_RULE.minimum,
      }}
      groupKind="group"
      initialGroupIndex={initialGroupIndex}
      clickValue={clickValue}
      onSaved={(measurementChanges) =>
        navigation.popTo("SessionEditor", { measurementChanges }, { merge: true })
      }
    />
  );
};
