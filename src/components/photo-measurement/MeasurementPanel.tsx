import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import {
  type DraftError,
  listGroupImpacts,
  type MarkLayer,
  measureDraftGroup,
  type MeasurementDraft,
  type MeasurementSetup,
} from "../../analytics";
import { useIsCompactLayout, useLimitedFontScale } from "../../hooks";
import type { Rifle } from "../../validation";
import { AimCorrection } from "../impact-canvas/AimCorrection";
import { GroupReadouts } from "../impact-canvas/GroupReadouts";
import { Notice } from "../notice/Notice";
import { GroupSummary } from "./GroupSummary";

/** In points. They do not follow the content, so that the photo never moves under the finger. */
const PANEL_HEIGHTS = { regular: 104, compact: 66 };

type Props = Partial<Pick<Rifle, "clickValue">> & {
  setup: MeasurementSetup;
  draft: MeasurementDraft;
  layer: MarkLayer;
  error: DraftError | undefined;
};

const PanelContent = ({ setup, draft, layer, clickValue, error }: Props): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { name, shots, distance } = setup.groups[layer.groupIndex];
  const measurement = measureDraftGroup(setup, draft, layer.groupIndex);
  const impacts = listGroupImpacts(
    shots.map(({ isFlyer }, index) => ({ isFlyer, impact: measurement?.impacts[index] })),
  );

  // `ScaleFields` shows the error of a length.
  if (error && error.reason !== "invalidLength") {
    return (
      <Notice tone="danger" message={t(`photoMeasurement.errors.${error.reason}`, { name })} />
    );
  }
  if (impacts.length === 0) {
    const topic = layer.step === "scale" ? draft.scaleMethod : layer.step;
    return <Notice message={t(`photoMeasurement.advice.${topic}`)} />;
  }
  if (isCompact) {
    return <GroupSummary impacts={impacts} distance={distance} clickValue={clickValue} />;
  }
  return (
    <>
      <GroupReadouts impacts={impacts} distance={distance} />
      {clickValue && (
        <AimCorrection impacts={impacts} distance={distance} clickValue={clickValue} />
      )}
    </>
  );
};

/** The figures of the selected group or, until it has any, advice for the step. */
export const MeasurementPanel = (props: Props): ReactElement => {
  const fontScale = useLimitedFontScale();
  const height = fontScale * PANEL_HEIGHTS[useIsCompactLayout() ? "compact" : "regular"];

  return (
    <View style={{ height }}>
      <ScrollView alwaysBounceVertical={false}>
        <PanelContent {...props} />
      </ScrollView>
    </View>
  );
};
