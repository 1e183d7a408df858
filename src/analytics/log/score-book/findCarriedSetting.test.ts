import { createScoredString } from "../../../../test/factories/scoredString";
import { findCarriedSetting } from "./findCarriedSetting";

const string = createScoredString();
const setting = { windage: 10, elevation: 48 };

it.each([
  ["the same session", {}, setting],
  ["another session", { sessionId: "session-2" }, undefined],
  [
    "another session without a load",
    { sessionId: "session-2", hasLoad: false },
    { windage: 0, elevation: 48 },
  ],
  ["another click value", { clickValue: { text: "0.25", unit: "MOA" } }, undefined],
])("carries over what applies to %s", (_, changes, expectedSetting) => {
  const newString = {
    sessionId: "session-1",
    clickValue: string.clickValue,
    hasLoad: true,
    ...changes,
  };

  expect(findCarriedSetting({ session: { id: "session-1" }, string, setting }, newString)).toEqual(
    expectedSetting,
  );
});
