import { createSession, createSessionGroup } from "../../../test/factories/log";
import { findBestSessionGroup, getSessionGroupAngle } from "./sessionGroups";

it("reads 1.047 in at 100 yd as 1 MOA", () => {
  const group = { size: { text: "1.047", unit: "in" }, distance: { text: "100", unit: "yd" } };

  expect(getSessionGroupAngle(group, "MOA")).toEqual({ text: "1.00", unit: "MOA" });
});

it("selects the best group by angle, not by linear size", () => {
  const nearSession = createSession({ groups: [createSessionGroup(20, 100)] });
  const farSession = createSession({ groups: [createSessionGroup(54, 300)] });

  expect(findBestSessionGroup([nearSession, farSession]).session).toBe(farSession);
});

it("finds no best group in sessions without groups", () => {
  expect(findBestSessionGroup([createSession()])).toBeUndefined();
});
