import { MATCH_LOAD, MATCH_RIFLE } from "../../dev/sample-data/sampleRifles";
import { saveLoad, saveRifle } from "../../src/services/storage";
import { createSolverDraft } from "../../src/validation";

/**
 * Stores and selects a rifle with a load. The defaults are those of acceptance check 2: sight
 * height 40 mm, 0.1 MIL clicks, G7 BC 0.250 at 850 m/s, zeroed at 100 m.
 */
export const addProfile = (
  database,
  { rifleId = "rifle-1", loadId = "load-1", rifle, load, zero } = {},
) => {
  saveRifle(database, rifleId, { ...MATCH_RIFLE, ...rifle });
  saveLoad(
    database,
    { id: loadId, rifleId },
    { ...MATCH_LOAD, ...load, zero: { ...MATCH_LOAD.zero, ...load?.zero, ...zero } },
  );
  return { rifleId, loadId };
};

/** Sets solver fields from their texts, in metric units. */
export const setSolverFields = (database, textsByField) => {
  const draft = createSolverDraft({ unitSystem: "metric" });
  for (const [field, text] of Object.entries(textsByField))
    draft[field] = { ...draft[field], text };
  database.saveSolverDraft(draft);
};
