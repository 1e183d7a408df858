import { useEffect, useState } from "react";

import type { Coordinates } from "../../../validation";

type LocatedForm = {
  getFieldState: (name: "coordinates") => { isDirty: boolean };
  setValue: (name: "coordinates", coordinates: Coordinates) => void;
};

/** The fix of an earlier save can reach the record while `form` is open. It replaces no typed text. */
export const useLateFix = (
  { getFieldState, setValue }: LocatedForm,
  storedCoordinates: Coordinates | undefined,
): void => {
  const [initialCoordinates] = useState(storedCoordinates);
  const lateFix = storedCoordinates === initialCoordinates ? undefined : storedCoordinates;

  useEffect(() => {
    if (lateFix && !getFieldState("coordinates").isDirty) setValue("coordinates", lateFix);
  }, [lateFix, getFieldState, setValue]);
};
