import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useId } from "react";

import { useServices } from "./useServices";

/** Keeps the display on while the calling screen has the focus. */
export const useKeepScreenAwake = (): void => {
  const { keepAwake } = useServices();
  const tag = useId();

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate(tag);
      return () => keepAwake.deactivate(tag);
    }, [keepAwake, tag]),
  );
};
