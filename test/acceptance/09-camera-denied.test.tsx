import { screen } from "@testing-library/react-native";

import { pressButton } from "../actions";
import { renderRecording, saveChargeWithVelocities } from "../flows/loadDevelopment";

it("links to Settings when the camera is denied, and recording continues", async () => {
  const { services } = await renderRecording({ failures: { camera: "denied" } });
  const openSystemSettings = jest.spyOn(services.linking, "openSystemSettings");
  await saveChargeWithVelocities(["801", "804", "799"]);

  await pressButton("Yes");
  expect(screen.getByText("Camera access is off")).toBeVisible();
  await pressButton("Open Settings");

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText("Charge 2 of 3: 41.3 gr")).toBeVisible();
});
