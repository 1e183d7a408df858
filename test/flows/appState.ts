import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

import { advanceFrame } from "../actions";

/** Calls the listeners that are subscribed to React Native's mock of `AppState`. */
export const changeAppState = async (status) => {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === "change" && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(status)));
  await advanceFrame();
};
