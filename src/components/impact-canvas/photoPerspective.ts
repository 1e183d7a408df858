import { calculateMmPerUnit, createPhotoConverter } from "../../analytics";
import type { PhotoAlignment } from "../../types";
import type { Impact } from "../../validation";
import type { PhotoTransform } from "./PhotoLayer";
import type { Projection } from "./viewport";

// Android cannot apply a general projective transform to a view. A slanted photo is therefore shown
// as it was taken, and the grid and the marks take its perspective.

/** Maps an impact to where it appears on the photo, in average millimetres from the aim point. */
export const createApparentImpactMapper = (
  alignment: PhotoAlignment | undefined,
): ((impact: Impact) => Impact) => {
  if (!alignment) return (impact) => impact;

  const { convertImpactToPoint } = createPhotoConverter(alignment);
  const mmPerUnit = calculateMmPerUnit(alignment);
  return (impact) => {
    const { x, y } = convertImpactToPoint(impact);
    return { x: (x - alignment.aimPoint.x) * mmPerUnit, y: (y - alignment.aimPoint.y) * mmPerUnit };
  };
};

/** Turns a projection of apparent impacts into one of true impacts. */
export const applyPhotoPerspective = (
  projection: Projection,
  alignment: PhotoAlignment | undefined,
): Projection => {
  if (!alignment) return projection;

  const { aimPoint } = alignment;
  const { convertPointToImpact } = createPhotoConverter(alignment);
  const getApparentImpact = createApparentImpactMapper(alignment);
  const mmPerUnit = calculateMmPerUnit(alignment);
  return {
    ...projection,
    projectImpact: (impact) => projection.projectImpact(getApparentImpact(impact)),
    unprojectPoint: (point) => {
      const { x, y } = projection.unprojectPoint(point);
      const photoPoint = { x: aimPoint.x + x / mmPerUnit, y: aimPoint.y + y / mmPerUnit };
      return convertPointToImpact(photoPoint);
    },
  };
};

/** The props of the `PhotoLayer` that lies under a projection of impacts. */
export const calculatePhotoTransform = (
  { projectImpact, pointsPerMm }: Projection,
  alignment: PhotoAlignment,
): PhotoTransform => {
  const { photoName, quarterTurnCount, aimPoint } = alignment;
  const pointsPerUnit = pointsPerMm * calculateMmPerUnit(alignment);
  const { x, y } = projectImpact({ x: 0, y: 0 });
  const centre = { x: x - aimPoint.x * pointsPerUnit, y: y + aimPoint.y * pointsPerUnit };
  return { photoName, quarterTurnCount, centre, pointsPerUnit };
};
