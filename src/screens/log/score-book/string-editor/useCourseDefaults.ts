import { greatest } from "d3-array";

import { usePreference, useRecords, useSolverDraft } from "../../../../hooks";
import { convertQuantity } from "../../../../units";
import type { CourseForm } from "../../../../validation";
import { createCourseForm } from "./createCourseForm";

/** The face and shot counts of the latest string or, without one, the target simulation's face. */
export const useCourseDefaults = (): CourseForm => {
  const strings = useRecords("scoredStrings");
  const preferredDiscipline = usePreference("faceDiscipline");
  const { input } = useSolverDraft();

  const latestString = greatest(strings.values(), ({ startedAt }) => startedAt);
  if (!latestString) {
    const solverDistanceM = input ? convertQuantity(input.distance, "m") : 0;
    return createCourseForm({ discipline: preferredDiscipline, faceDistanceM: solverDistanceM });
  }
  const { discipline, faceDistanceM, sighterCount, countingShotCount } = latestString;
  return createCourseForm({ discipline, faceDistanceM, sighterCount, countingShotCount });
};
