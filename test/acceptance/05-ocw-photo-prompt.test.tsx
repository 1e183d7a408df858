import { screen } from "@testing-library/react-native";

import { pressButton } from "../actions";
import { listStoredRecords } from "../factories/database";
import { PHOTO_PROMPT, renderRecording, saveChargeWithVelocities } from "../flows/loadDevelopment";

it("offers the target photo after an OCW charge is saved, and Yes opens the camera", async () => {
  const { services } = await renderRecording();
  const takePhoto = jest.spyOn(services.camera, "takePhoto");

  await saveChargeWithVelocities(["801", "804", "799"]);
  expect(screen.getByText(PHOTO_PROMPT)).toBeVisible();
  await pressButton("Yes");

  expect(takePhoto).toHaveBeenCalledTimes(1);
  expect(listStoredRecords(services, "chargeResults")[0].photoNames).toHaveLength(1);
});
