import { greatest } from "d3-array";

import { listActiveBcBands, type Load } from "./load";
import { type FieldQuestion, listOpenQuestions } from "./plausibility";
import type { Rifle } from "./rifle";
import { BC_RULE, MUZZLE_VELOCITY_RULE, PROJECTILE_WEIGHT_RULE, SIGHT_HEIGHT_RULE } from "./rules";

// Each function takes a record, or those values of a form that are valid.

export const listRifleQuestions = ({
  sightHeight,
  confirmations,
}: Partial<Rifle>): FieldQuestion[] =>
  listOpenQuestions(
    { sightHeight: sightHeight && SIGHT_HEIGHT_RULE.findQuestion(sightHeight) },
    confirmations,
  );

export const listLoadQuestions = (
  load: Partial<Load> & Pick<Load, "projectile" | "bcBands">,
): FieldQuestion[] => {
  const { weight, diameter, dragModel, muzzleVelocity, confirmations } = load;
  const isPellet = load.projectile === "pellet";
  const bc = greatest(listActiveBcBands(load), (band) => Number(band.bc))?.bc;

  return listOpenQuestions(
    {
      weight:
        weight &&
        muzzleVelocity &&
        PROJECTILE_WEIGHT_RULE.findQuestion({ isPellet, muzzleVelocity, weight }),
      muzzleVelocity:
        muzzleVelocity && MUZZLE_VELOCITY_RULE.findQuestion({ isPellet, muzzleVelocity }),
      dragModel:
        bc && dragModel && weight
          ? BC_RULE.findQuestion({ bc, dragModel, weight, diameter })
          : undefined,
    },
    confirmations,
  );
};
