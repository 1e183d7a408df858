import { screen } from "@testing-library/react-native";

import { pressButton } from "../actions";
import { PHOTO_PROMPT, renderRecording, saveChargeWithVelocities } from "../flows/loadDevelopment";

it("offers the target photo once, after the final charge of a Ladder", async () => {
  await renderRecording({ type: "ladder" });

  await saveChargeWithVelocities(["790"]);
  expect(screen.queryByText(PHOTO_PROMPT)).toBeNull();
  await saveChargeWithVelocities(["796"]);
  expect(screen.queryByText(PHOTO_PROMPT)).toBeNull();
  await saveChargeWithVelocities(["801"]);
  expect(screen.getByText(PHOTO_PROMPT)).toBeVisible();
  await pressButton("No");

  expect(screen.queryByText(PHOTO_PROMPT)).toBeNull();
  expect(screen.getByRole("heading", { name: "Ladder result" })).toBeVisible();
});
