import { saveRecord } from "../../src/services/storage";
import { pressButton } from "../actions";
import { addProfile, setSolverFields } from "../factories/profile";
import { renderApp } from "../renderApp";

/** Opens the card of a stage with `targets`, with the load and the conditions of `renderSolver`. */
export const renderStageCard = async (targets, { fields, corrections, ...profile } = {}) => {
  const view = await renderApp({
    addRecords: (database) => {
      addProfile(database, profile);
      setSolverFields(database, { distance: "600", windSpeed: "4", humidity: "0", ...fields });
      saveRecord(database, "stages", { id: "stage-1", name: "Stage 1", targets });
      const { solverTools } = database.store.getState().preferences;
      if (corrections) database.updatePreferences({ solverTools: { ...solverTools, corrections } });
    },
  });
  await pressButton("Stages");
  await pressButton(/^Stage 1,/);
  return view;
};
