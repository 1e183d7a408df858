import { useState } from "react";

import { usePreference, useWriteOperation } from "../../../hooks";
import type { FaceDiscipline } from "../../../validation";

/** Without `distanceM`, the face follows the solver's distance. */
export type FaceSelection = { discipline: FaceDiscipline; distanceM?: number };

/** The discipline is stored. A selected distance lasts until the screen closes. */
export const useFaceSelection = (): [FaceSelection, (selection: FaceSelection) => void] => {
  const discipline = usePreference("faceDiscipline");
  const runWrite = useWriteOperation();
  const [distanceM, setDistanceM] = useState<number>();

  const selectFace = (selection: FaceSelection): void => {
    setDistanceM(selection.distanceM);
    if (selection.discipline === discipline) return;
    runWrite((database) => database.updatePreferences({ faceDiscipline: selection.discipline }));
  };

  return [{ discipline, distanceM }, selectFace];
};
