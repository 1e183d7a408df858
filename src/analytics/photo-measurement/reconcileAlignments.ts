import { range } from "d3-array";

import type { PhotoAlignment, PhotoPoint } from "../../types";
import { type ChargeResult, type LoadTest, TEST_PROCEDURES } from "../../validation";
import { createPhotoConverter, rotatePoint } from "./photoGeometry";

const applyAlignment = (
  charge: ChargeResult,
  ownAlignment: PhotoAlignment,
  newestAlignment: PhotoAlignment,
  hasSharedAimPoint: boolean,
): ChargeResult => {
  const turnCount = (newestAlignment.quarterTurnCount - ownAlignment.quarterTurnCount + 4) % 4;
  const applyTurns = (point: PhotoPoint): PhotoPoint => range(turnCount).reduce(rotatePoint, point);
  const aimPoint = hasSharedAimPoint ? newestAlignment.aimPoint : applyTurns(ownAlignment.aimPoint);
  const photoAlignment = { ...newestAlignment, aimPoint };
  if (JSON.stringify(photoAlignment) === JSON.stringify(ownAlignment)) return charge;

  const { convertImpactToPoint } = createPhotoConverter(ownAlignment);
  const { convertPointToImpact } = createPhotoConverter(photoAlignment);
  const shots = charge.shots.map((shot) => {
    const hole = shot.impact && applyTurns(convertImpactToPoint(shot.impact));
    return { ...shot, impact: hole && convertPointToImpact(hole) };
  });
  return { ...charge, photoAlignment, shots };
};

/**
 * Completes a save of several measured charges that version 1 left half-way. It wrote them in
 * order, so the first charge on a photo has the newest scale, rotation and, in a Ladder, aim point.
 */
export const reconcileAlignments = (
  test: LoadTest,
  charges: readonly ChargeResult[],
): ChargeResult[] => {
  const alignments = charges.flatMap(({ photoAlignment }) => photoAlignment ?? []);

  return charges.map((charge) => {
    const ownAlignment = charge.photoAlignment;
    const newestAlignment = alignments.find(
      ({ photoName }) => photoName === ownAlignment?.photoName,
    );
    return ownAlignment && newestAlignment
      ? applyAlignment(
          charge,
          ownAlignment,
          newestAlignment,
          TEST_PROCEDURES[test.type].hasSharedTarget,
        )
      : charge;
  });
};
