import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import {
  type DraftError,
  listGroupImpacts,
  type MarkLayer,
  measureDraftGroup,
  type MeasurementDraft,
  type MeasurementSetup,
} from "../../analytics";
import type { Rifle } from "../../validation";
import { AimCorrection } from "../impact-canvas/AimCorrection";
import { GroupReadouts } from "../impact-canvas/GroupReadouts";
import { Notice } from "../notice/Notice";
import { MAXIMUM_FONT_SCALE } from "../text/Text";

/** In points. It does not follow the content, so that the photo never moves under the finger. */
const PANEL_HEIGHT = 104;

type Props = Pick<Rifle, "clickValue"> & {
  setup: MeasurementSetup;
  draft: MeasurementDraft;
  layer: MarkLayer;
  error: DraftError | undefined;
};

const PanelContent = ({ setup, draft, layer, clickValue, error }: Props): ReactElement => {
  const { t } = useTranslation();
  const { name, shots, distance } = setup.groups[layer.groupIndex];
  const measurement = measureDraftGroup(setup, draft, layer.groupIndex);
  const impacts = listGroupImpacts(
    shots.map(({ isFlyer }, index) => ({ isFlyer, impact: measurement?.impacts[index] })),
  );

  // `KnownLengthField` shows the error of the length.
  if (error && error.reason !== "invalidLength") {
    return (
      <Notice tone="danger" message={t(`photoMeasurement.errors.${error.reason}`, { name })} />
    );
  }
  if (impacts.length === 0) return <Notice message={t(`photoMeasurement.advice.${layer.step}`)} />;
  return (
    <>
      <GroupReadouts impacts={impacts} distance={distance} />
      <AimCorrection impacts={impacts} distance={distance} clickValue={clickValue} />
    </>
  );
};

/** The figures of the selected group or, until it has any, advice for the step. */
export const MeasurementPanel = (props: Props): ReactElement => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE);

  return (
    <View style={{ height: PANEL_HEIGHT * fontScale }}>
      <ScrollView alwaysBounceVertical={false}>
        <PanelContent {...props} />
      </ScrollView>
    </View>
  );
};
