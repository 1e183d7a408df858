import { range, sort } from "d3-array";

import { SHEET_CORNER_COUNT } from "../../validation";
import type {
  MarkKey,
  MarkLayer,
  MeasurementDraft,
  MeasurementSetup,
  PhotoMark,
  ScaleMethod,
} from "./types";

export const countScalePoints = (scaleMethod: ScaleMethod): number =>
  scaleMethod === "twoPoints" ? 2 : SHEET_CORNER_COUNT;

/** The scale belongs to every group, and so does a shared aim point. */
const isInLayer = (setup: MeasurementSetup, key: MarkKey, layer: MarkLayer): boolean => {
  const isShared = key.step === "scale" || (key.step === "aim" && setup.hasSharedAimPoint);
  return key.step === layer.step && (isShared || key.groupIndex === layer.groupIndex);
};

/** Ordered by `index`. */
export const listLayerMarks = (
  setup: MeasurementSetup,
  marks: readonly PhotoMark[],
  layer: MarkLayer,
): PhotoMark[] =>
  sort(
    marks.filter((mark) => isInLayer(setup, mark, layer)),
    ({ index }) => index,
  );

export const removeMark = (
  setup: MeasurementSetup,
  marks: readonly PhotoMark[],
  key: MarkKey,
): PhotoMark[] => marks.filter((mark) => mark.index !== key.index || !isInLayer(setup, mark, key));

/** Adds `mark`, or replaces the one with its key. */
export const setMark = (
  setup: MeasurementSetup,
  marks: readonly PhotoMark[],
  mark: PhotoMark,
): PhotoMark[] => [...removeMark(setup, marks, mark), mark];

/**
 * The mark that a tap in `layer` sets, or `undefined` if none is left. A tap always moves the aim
 * point, and the holes around a shared aim point continue with the next group.
 */
export const findNextMarkKey = (
  setup: MeasurementSetup,
  draft: MeasurementDraft,
  { step, groupIndex }: MarkLayer,
): MarkKey | undefined => {
  if (step === "aim") return { step, groupIndex, index: 0 };

  const layerMarks = listLayerMarks(setup, draft.marks, { step, groupIndex });
  const markCount =
    step === "scale" ? countScalePoints(draft.scaleMethod) : setup.groups[groupIndex].shots.length;
  const index = range(markCount).find((candidateIndex) =>
    layerMarks.every((mark) => mark.index !== candidateIndex),
  );
  if (index !== undefined) return { step, groupIndex, index };

  return step === "holes" && setup.hasSharedAimPoint && groupIndex + 1 < setup.groups.length
    ? findNextMarkKey(setup, draft, { step, groupIndex: groupIndex + 1 })
    : undefined;
};

/** The layer at which work on a group continues: its aim point, or its holes once it has one. */
export const findGroupLayer = (
  setup: MeasurementSetup,
  marks: readonly PhotoMark[],
  groupIndex: number,
): MarkLayer => {
  const hasAimPoint = listLayerMarks(setup, marks, { step: "aim", groupIndex }).length > 0;
  return { step: hasAimPoint ? "holes" : "aim", groupIndex };
};
