import { getStringFace } from "../../../../analytics";
import { convertQuantity, formatQuantity } from "../../../../units";
import type { CourseForm, ScoredString } from "../../../../validation";

const DEFAULT_SIGHTER_COUNT = 2;
const DEFAULT_COUNTING_SHOT_COUNT = 10;

export const createCourseForm = (
  string: Pick<ScoredString, "discipline" | "faceDistanceM"> & Partial<ScoredString>,
): CourseForm => {
  const faceDistance = getStringFace(string).distance;
  const { distance = faceDistance } = string;
  const isFaceDistance = formatQuantity(distance) === formatQuantity(faceDistance);

  return {
    face: {
      discipline: string.discipline,
      faceDistanceM: String(convertQuantity(faceDistance, "m")),
      distance: isFaceDistance ? { text: "", unit: faceDistance.unit } : distance,
    },
    sighterCount: String(string.sighterCount ?? DEFAULT_SIGHTER_COUNT),
    countingShotCount: String(string.countingShotCount ?? DEFAULT_COUNTING_SHOT_COUNT),
    name: string.name ?? "",
  };
};
