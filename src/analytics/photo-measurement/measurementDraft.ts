import type { PhotoMeasurement } from "../../types";
import type { DisplayUnits } from "../../units/unitSystem";
import { createDraftScale } from "./draftScale";
import { createPhotoConverter, rotatePoint } from "./photoGeometry";
import type { MeasurementDraft, MeasurementSetup, PhotoMark, ScaleMethod } from "./types";

type IndexedMeasurement = PhotoMeasurement & { groupIndex: number };

const createAimMark = ({ alignment, groupIndex }: IndexedMeasurement): PhotoMark => ({
  step: "aim",
  groupIndex,
  index: 0,
  point: alignment.aimPoint,
});

const listHoleMarks = ({ alignment, impacts, groupIndex }: IndexedMeasurement): PhotoMark[] => {
  const { convertImpactToPoint } = createPhotoConverter(alignment);
  return impacts.flatMap((impact, index) =>
    impact ? { step: "holes", groupIndex, index, point: convertImpactToPoint(impact) } : [],
  );
};

/** Restores the marks of the stored measurements. What the groups share comes from the first. */
export const createMeasurementDraft = (
  { groups, hasSharedAimPoint }: MeasurementSetup,
  units: DisplayUnits,
  defaultMethod: ScaleMethod,
): MeasurementDraft => {
  const measurements = groups.flatMap(({ measurement }, groupIndex) =>
    measurement ? { ...measurement, groupIndex } : [],
  );
  const alignment = measurements.at(0)?.alignment;
  const scale = createDraftScale(alignment, units, defaultMethod);
  const marks = [
    ...scale.marks,
    ...(hasSharedAimPoint ? measurements.slice(0, 1) : measurements).map(createAimMark),
    ...measurements.flatMap(listHoleMarks),
  ];
  return { ...scale, quarterTurnCount: alignment?.quarterTurnCount ?? 0, marks };
};

/** Rotates the photo and its marks by a quarter turn clockwise. */
export const rotateDraft = (draft: MeasurementDraft): MeasurementDraft => ({
  ...draft,
  quarterTurnCount: (draft.quarterTurnCount + 1) % 4,
  marks: draft.marks.map((mark) => ({ ...mark, point: rotatePoint(mark.point) })),
});
