import { useEffect, useState } from "react";

import { useDatabase } from "../../hooks";
import { attemptCleanup, deleteUnreferencedPhotos } from "../../services/storage";

type PhotoForm = {
  getValues: (name: "photoNames") => string[];
  setValue: (name: "photoNames", photoNames: string[], options: { shouldDirty: boolean }) => void;
};

/** Returns a function that adds stored photos to `form`. Its caller must last as long as the form. */
export const useAddFormPhotos = (form: PhotoForm): ((photoNames: string[]) => void) => {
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
