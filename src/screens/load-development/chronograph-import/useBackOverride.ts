import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useAppNavigation } from "../../../hooks";

/**
 * Calls `onBack` in place of leaving the screen: for the header's button, Android's back button
 * and the iOS swipe. The returned `leaveScreen` bypasses it.
 */
export const useBackOverride = (onBack: () => void): (() => void) => {
  const navigation = useAppNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(true, ({ data }) => {
    if (isLeaving.current) navigation.dispatch(data.action);
    else onBack();
  });

  return () => {
    isLeaving.current = true;
    navigation.goBack();
  };
};
