import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";

/** Calls `onBlur` when the screen loses the focus. Does nothing in a sheet, which has no screen. */
export const useScreenBlurListener = (onBlur: () => void): void => {
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener("blur", onBlur), [navigation, onBlur]);
};
