import { useEffect, useState } from "react";

import { useDatabase } from "../../../hooks";
import { attemptCleanup, deleteUnreferencedPhotos } from "../../../services/storage";
import type { SessionSectionProps } from "./sessionSectionProps";

/** Returns a function that adds stored photos to `form`. Its caller must last as long as the form. */
export const useAddSessionPhotos = (
  form: SessionSectionProps["form"],
): ((photoNames: string[]) => void) => {
  const database = useDatabase();
  const [addedNames] = useState(() => new Set<string>());

  // A photo is stored when it is added. Closing the form deletes those that no save has referenced.
  useEffect(
    () => () => attemptCleanup(() => deleteUnreferencedPhotos(database, [...addedNames])),
    [addedNames, database],
  );

  return (photoNames) => {
    photoNames.forEach((name) => addedNames.add(name));
    form.setValue("photoNames", [...form.getValues("photoNames"), ...photoNames], {
      shouldDirty: true,
    });
  };
};
