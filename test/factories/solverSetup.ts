import { MATCH_LOAD, MATCH_RIFLE } from "../../dev/sample-data/sampleRifles";
import { findBoreAngleRad } from "../../src/ballistics";
import { createSolverDraft, createTrajectoryInput, parseSolverDraft } from "../../src/validation";
import { replaceFieldTexts } from "./formValues";

/** What `useSolverSetup` gives. `fields` holds texts of solver fields, in `unitSystem`. */
export const createSolverSetup = ({
  rifle = MATCH_RIFLE,
  load = MATCH_LOAD,
  fields = {},
  unitSystem = "metric",
  corrections,
} = {}) => {
  const profile = { rifle, load, zero: load.zero };
  const { input } = parseSolverDraft(replaceFieldTexts(createSolverDraft({ unitSystem }), fields));
  const trajectoryInput = { ...createTrajectoryInput(profile, input), ...corrections };
  return { profile, input, trajectoryInput, boreAngleRad: findBoreAngleRad(trajectoryInput) };
};
