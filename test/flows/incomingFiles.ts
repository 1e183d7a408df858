import { act } from "@testing-library/react-native";

import { advanceTime } from "../actions";

export const SETTLE_DURATION_MS = 500;

/** Sends a file that holds `text` from another app. */
export const sendText = async ({ incomingFiles }, text) => {
  await act(async () => incomingFiles.sendFile("42", new TextEncoder().encode(text)));
  await advanceTime(SETTLE_DURATION_MS);
};
