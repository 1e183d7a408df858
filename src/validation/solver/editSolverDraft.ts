import { calculateAgeHours, isStale } from "./conditionAge";
import { CONDITION_FIELDS, LEVEL_SHOT_ANGLE, type SolverDraft } from "./solverDraft";
import { clearSupersededPressure, findPressureAltitudeM } from "./stationPressure";

export const isShotAngleExpired = (draft: SolverDraft, currentTimeMs: number): boolean =>
  isStale(calculateAgeHours(draft.editedAt, currentTimeMs));

export const resetShotAngle = (draft: SolverDraft): SolverDraft => ({
  ...draft,
  shotAngle: LEVEL_SHOT_ANGLE,
});

/**
 * The altitude is stored on each keystroke, and 1500 passes through 1 on the way to 1550. A
 * superseded pressure therefore stays stored during consecutive edits of the altitude.
 */
const prepareAltitudeEdit = (draft: SolverDraft, currentTimeMs: number): SolverDraft => {
  const isAirStale = isStale(calculateAgeHours(draft.airEditedAt, currentTimeMs));
  const currentDraft = isAirStale ? clearSupersededPressure(draft) : draft;
  return { ...currentDraft, pressureAltitudeM: findPressureAltitudeM(currentDraft) };
};

/** The draft to store after the user makes `changes` at `currentTimeMs`. */
export const editSolverDraft = (
  storedDraft: SolverDraft,
  changes: Partial<SolverDraft>,
  currentTimeMs: number,
): SolverDraft => {
  const editedAt = new Date(currentTimeMs).toISOString();
  const isChanged = (field: keyof SolverDraft): boolean => field in changes;
  const draft = isShotAngleExpired(storedDraft, currentTimeMs)
    ? resetShotAngle(storedDraft)
    : storedDraft;

  return {
    ...(changes.altitude
      ? prepareAltitudeEdit(draft, currentTimeMs)
      : clearSupersededPressure(draft)),
    ...changes,
    ...(changes.pressure && { pressureAltitudeM: undefined }),
    editedAt,
    airEditedAt: CONDITION_FIELDS.air.some(isChanged) ? editedAt : draft.airEditedAt,
    windEditedAt: CONDITION_FIELDS.wind.some(isChanged) ? editedAt : draft.windEditedAt,
  };
};
