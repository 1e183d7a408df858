import RotateCw from "lucide-react-native/icons/rotate-cw-square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import {
  findNextMarkKey,
  listLayerMarks,
  type MeasurementSetup,
  type PhotoMark,
} from "../../analytics";
import type { PhotoPoint } from "../../types";
import { IconButton } from "../button/IconButton";
import { MarkDrawing } from "../impact-canvas/MarkDrawing";
import { MarkerCanvas } from "../impact-canvas/MarkerCanvas";
import type { MarkerMove } from "../impact-canvas/markers";
import { PhotoLayer } from "../impact-canvas/PhotoLayer";
import { usePhotoViewport } from "../impact-canvas/usePhotoViewport";
import { Text } from "../text/Text";
import { listEditorMarks } from "./listEditorMarks";
import { getMarkLabel, isFlyerMark } from "./markLabels";
import type { MarkEditing } from "./useMarkEditing";

/** In points. Keeps the corners of the sheet clear of the buttons on the canvas. */
const BUTTON_CLEARANCE = 52;

type Props = {
  setup: MeasurementSetup;
  editing: MarkEditing;
  onDragChange: (mark: PhotoMark | undefined) => void;
};

/** Fills the free height. */
export const PhotoCanvas = ({ setup, editing, onDragChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, selection, changeMark } = editing;
  const { step, groupIndex } = selection;
  const layerMarks = listLayerMarks(setup, draft.marks, selection);
  const nextKey = findNextMarkKey(setup, draft, selection);
  const markKind = step === "scale" && draft.scaleMethod !== "twoPoints" ? "corner" : step;
  const { canvasViewport, photoLayerProps, isPhotoMissing, onLayout } = usePhotoViewport({
    photoName: setup.photoName,
    quarterTurnCount: draft.quarterTurnCount,
    points: layerMarks.map(({ point }) => point),
    contentInsetX: markKind === "corner" ? BUTTON_CLEARANCE : 0,
    contentKey: groupIndex,
  });
  const { projection } = canvasViewport;
  const instruction = nextKey
    ? t(`photoMeasurement.canvas.tap.${markKind}`, { label: getMarkLabel(setup, nextKey) })
    : t("photoMeasurement.canvas.drag");

  const createMark = ({ id, impact }: MarkerMove): PhotoMark => ({
    step,
    groupIndex,
    index: id,
    point: impact,
  });

  const addMark =
    nextKey && !isPhotoMissing
      ? (point: PhotoPoint) => changeMark({ ...nextKey, point })
      : undefined;

  return (
    <View
      className="flex-1"
      // The keyboard of the known length covers the lower part of the photo.
      onTouchStart={() => Keyboard.dismiss()}
      onLayout={onLayout}
    >
      <View className="absolute inset-0 overflow-hidden">
        <MarkerCanvas
          canvasViewport={canvasViewport}
          markers={layerMarks.map((mark) => ({
            id: mark.index,
            impact: mark.point,
            label: getMarkLabel(setup, mark),
            isFlyer: isFlyerMark(setup, mark),
          }))}
          selectedId={selection.index}
          accessibilityLabel={t("photoMeasurement.canvas.summary")}
          fitLabel={t("photoMeasurement.canvas.fit")}
          caption={
            <Text
              variant="label"
              tone={isPhotoMissing ? "danger" : "accent"}
              aria-live="polite"
              maxFontSizeMultiplier={1}
              className="bg-background px-2 py-1"
            >
              {isPhotoMissing ? t("loadDevelopment.report.missingPhoto") : instruction}
            </Text>
          }
          background={<PhotoLayer {...photoLayerProps} />}
          describeMarker={({ label }) => t(`photoMeasurement.canvas.marks.${markKind}`, { label })}
          onAdd={addMark}
          onSelect={(index) => editing.setSelection({ step, groupIndex, index })}
          onDragChange={(move) => onDragChange(move && createMark(move))}
          onMove={(move) => changeMark(createMark(move))}
        >
          {(markers) => (
            <MarkDrawing
              marks={listEditorMarks(setup, draft, selection, markers, projection)}
              size={projection}
              tagLayout={step === "holes" && nextKey ? "margin" : "beside"}
            />
          )}
        </MarkerCanvas>
        <IconButton
          className="absolute bottom-0 left-0 bg-background"
          icon={RotateCw}
          accessibilityLabel={t("photoMeasurement.canvas.rotate")}
          isRepeatable
          onPress={editing.rotatePhoto}
        />
      </View>
    </View>
  );
};
