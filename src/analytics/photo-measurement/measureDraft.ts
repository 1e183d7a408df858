import type { MeasurementChanges, PhotoMeasurement } from "../../types";
import { photoAlignmentSchema } from "../../validation";
import { parseDraftScale } from "./draftScale";
import { createPhotoConverter } from "./photoGeometry";
import { listLayerMarks } from "./photoMarks";
import type {
  MeasurableGroup,
  MeasurementDraft,
  MeasurementSetup,
  MeasurementStep,
  PhotoMark,
} from "./types";

/** `undefined` until the scale is valid and the group has an aim point. */
export const measureDraftGroup = (
  setup: MeasurementSetup,
  draft: MeasurementDraft,
  groupIndex: number,
): PhotoMeasurement | undefined => {
  const listMarks = (step: MeasurementStep): PhotoMark[] =>
    listLayerMarks(setup, draft.marks, { step, groupIndex });

  const { data: alignment } = photoAlignmentSchema.safeParse({
    photoName: setup.photoName,
    quarterTurnCount: draft.quarterTurnCount,
    ...parseDraftScale(draft),
    aimPoint: listMarks("aim").at(0)?.point,
  });
  if (!alignment) return undefined;

  const { convertPointToImpact } = createPhotoConverter(alignment);
  const impactsByIndex = new Map(
    listMarks("holes").map(({ index, point }) => [index, convertPointToImpact(point)]),
  );
  const impacts = setup.groups[groupIndex].shots.map((_shot, index) => impactsByIndex.get(index));
  return { alignment, impacts };
};

const isJsonEqual = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/** An aim point without a hole does not replace figures from another source. */
const isChange = (group: MeasurableGroup, { alignment, impacts }: PhotoMeasurement): boolean => {
  const { measurement: storedMeasurement, hasOtherEntry } = group;
  if (!storedMeasurement) return !hasOtherEntry || impacts.some(Boolean);
  return (
    !isJsonEqual(alignment, storedMeasurement.alignment) ||
    impacts.some((impact, index) => !isJsonEqual(impact, storedMeasurement.impacts[index]))
  );
};

export const listMeasurementChanges = (
  setup: MeasurementSetup,
  draft: MeasurementDraft,
): MeasurementChanges =>
  setup.groups.map((group, groupIndex) => {
    const measurement = measureDraftGroup(setup, draft, groupIndex);
    return measurement && isChange(group, measurement) ? measurement : undefined;
  });

/** The groups that belong on the photo, or have an aim point on it, and would be left without a hole. */
export const listGroupsWithoutHole = (
  setup: MeasurementSetup,
  { marks }: MeasurementDraft,
): MeasurableGroup[] =>
  setup.groups.filter(({ isExpected, hasOtherEntry }, groupIndex) => {
    const hasMark = (step: MeasurementStep): boolean =>
      listLayerMarks(setup, marks, { step, groupIndex }).length > 0;
    return (isExpected || hasMark("aim")) && !hasMark("holes") && !hasOtherEntry;
  });
