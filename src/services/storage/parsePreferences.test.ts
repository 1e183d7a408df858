import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { Database } from "./database";

const openWithPreferences = (json) => {
  const services = createFakeServices();
  if (json !== undefined) services.keyValueStore.set("1/preferences", json);
  return new Database(services).store.getState().preferences;
};

it("starts a fresh install in metric with the app lock off", () => {
  expect(openWithPreferences(undefined)).toMatchObject({
    unitSystem: "metric",
    isAppLockEnabled: false,
  });
});

it.each([true, false])("resets only the invalid fields, with the app lock %s", (isEnabled) => {
  const validFields = { unitSystem: "imperial", isAppLockEnabled: isEnabled };
  const invalidFields = { theme: "sepia", solverTools: { magnification: -1 } };

  expect(openWithPreferences(JSON.stringify({ ...validFields, ...invalidFields }))).toMatchObject({
    ...validFields,
    theme: "phosphor",
    solverTools: { magnification: 15 },
  });
});

it.each(['{"isAppLockEnabled":"yes"}', '{"isAppLockEnabled":tr', "null"])(
  "enables the app lock if its setting is unreadable in %s",
  (json) => {
    expect(openWithPreferences(json).isAppLockEnabled).toBe(true);
  },
);
