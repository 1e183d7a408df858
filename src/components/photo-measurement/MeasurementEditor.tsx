import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MeasurementSetup } from "../../analytics";
import type { Rifle } from "../../validation";
import { Screen } from "../screen/Screen";
import { SegmentedControl } from "../segmented-control/SegmentedControl";
import { GroupSwitcher } from "./GroupSwitcher";
import { MeasurementFooter } from "./MeasurementFooter";
import { MeasurementView } from "./MeasurementView";
import { ScaleFields } from "./ScaleFields";
import { useMarkEditing } from "./useMarkEditing";
import { type MeasurementCallbacks, useMeasurementSubmit } from "./useMeasurementSubmit";

const STEPS = ["scale", "aim", "holes"] as const;

type Props = MeasurementCallbacks &
  Partial<Pick<Rifle, "clickValue">> & {
    setup: MeasurementSetup;
    /** The word for one of `setup.groups`. */
    groupKind: "charge" | "variant" | "group";
    initialGroupIndex: number;
  };

/** The screen on which the scale, the aim points and the holes of one photo are marked. */
export const MeasurementEditor = ({
  setup,
  groupKind,
  initialGroupIndex,
  clickValue,
  ...callbacks
}: Props): ReactElement => {
  const { t } = useTranslation();
  const editing = useMarkEditing(setup, initialGroupIndex);
  const { error, submitStep } = useMeasurementSubmit(setup, editing, callbacks);
  const { selection } = editing;

  return (
    <Screen
      title={t("photoMeasurement.title")}
      helpArticleId="photoMeasurement"
      isScrollable={false}
      footer={<MeasurementFooter setup={setup} editing={editing} onSubmit={submitStep} />}
    >
      <View className="flex-1 gap-1.5">
        <SegmentedControl
          accessibilityLabel={t("photoMeasurement.step")}
          options={STEPS.map((value) => ({ value, label: t(`photoMeasurement.steps.${value}`) }))}
          value={selection.step}
          onChange={(step) => editing.setSelection({ step, groupIndex: selection.groupIndex })}
        />
        {selection.step === "scale" ? (
          <ScaleFields editing={editing} isValidated={error !== undefined} />
        ) : (
          <GroupSwitcher setup={setup} editing={editing} groupKind={groupKind} />
        )}
        <MeasurementView setup={setup} editing={editing} clickValue={clickValue} error={error} />
      </View>
    </Screen>
  );
};
