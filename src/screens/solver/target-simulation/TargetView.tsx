import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp, type DerivedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import type { TargetFace, TargetPoint } from "../../../analytics";
import { TargetFaceDrawing, Text } from "../../../components";
import { useMeasuredWidth } from "../../../hooks";
import { Crosshair } from "./Crosshair";
import { DriftLine } from "./DriftLine";
import { ImpactMarker } from "./ImpactMarker";
import type { SharedState } from "./useSharedState";
import type { ScoredShot } from "./useSimulatedShot";

/** The height of the rest of the screen. The face shrinks to keep the dial in view with it. */
const CONTROLS_HEIGHT = 450;
const MINIMUM_HEIGHT = 180;
const WIRE_TO_FRAME_HEIGHT_RATIO = 0.38;

const AIM_ACTIONS = [
  { name: "left", x: -1, y: 0 },
  { name: "right", x: 1, y: 0 },
  { name: "up", x: 0, y: 1 },
  { name: "down", x: 0, y: -1 },
] as const;

type Props = {
  face: TargetFace;
  aim: SharedState<TargetPoint>;
  /** The distance that one screen-reader action moves the aim. */
  aimStepMm: number;
  sharedShot: DerivedValue<ScoredShot>;
};

/** A drag anywhere moves the crosshair by the same distance, so the finger need not cover it. */
export const TargetView = ({
  face,
  aim: { sharedValue: sharedAim, reportValue: reportAim },
  aimStepMm,
  sharedShot,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const { widthMm, heightMm } = face.frame;
  const pointsPerMm = Math.min(width / widthMm, Math.max(freeHeight, MINIMUM_HEIGHT) / heightMm);

  const moveAim = (rightMm: number, upMm: number): TargetPoint => {
    "worklet";
    const aimPoint = {
      xMm: clamp(sharedAim.get().xMm + rightMm, -widthMm / 2, widthMm / 2),
      yMm: clamp(sharedAim.get().yMm + upMm, -heightMm / 2, heightMm / 2),
    };
    sharedAim.set(aimPoint);
    return aimPoint;
  };

  const stepAim = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const action = AIM_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) reportAim(moveAim(action.x * aimStepMm, action.y * aimStepMm));
  };

  const panGesture = Gesture.Pan()
    .withTestId("target-aim")
    .minDistance(0)
    .onChange(({ changeX, changeY }) => moveAim(changeX / pointsPerMm, -changeY / pointsPerMm))
    .onFinalize(() => scheduleOnRN(reportAim, sharedAim.get()));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label={t("tools.target.view")}
        accessibilityActions={AIM_ACTIONS.map(({ name }) => ({
          name,
          label: t(`tools.target.aimActions.${name}`),
        }))}
        onAccessibilityAction={stepAim}
        collapsable={false}
        onLayout={onLayout}
        className="items-center justify-center overflow-hidden"
      >
        <TargetFaceDrawing face={face} pointsPerMm={pointsPerMm} />
        <Text variant="caption" tone="muted" className="absolute left-2 top-1">
          {t("tools.target.dragHint")}
        </Text>
        <Crosshair
          sharedAim={sharedAim}
          pointsPerMm={pointsPerMm}
          armLength={width}
          wireLength={heightMm * pointsPerMm * WIRE_TO_FRAME_HEIGHT_RATIO}
        />
        <DriftLine sharedShot={sharedShot} pointsPerMm={pointsPerMm} frame={face.frame} />
        <View className="pointer-events-none absolute inset-0 border-2 border-border" />
        <ImpactMarker sharedShot={sharedShot} pointsPerMm={pointsPerMm} frame={face.frame} />
      </View>
    </GestureDetector>
  );
};
