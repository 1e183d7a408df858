import { fireEvent, screen, within } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { performGesture, pressButton } from "../../../../test/actions";
import { createAlignment } from "../../../../test/factories/photoMeasurement";
import { renderResult } from "../../../../test/flows/loadDevelopment";

const renderPhotoViewer = async () => {
  await renderResult({ photoNames: ["a.jpg"], charges: [{}, { photoNames: ["b.jpg"] }] });
  await pressButton("View photo 1");
};

it("steps to the last photo and shows its caption", async () => {
  await renderPhotoViewer();

  await pressButton("Next");

  expect(screen.getByRole("heading", { name: "Photo 2 of 2" })).toBeVisible();
  expect(screen.getByText("41.3 gr")).toBeVisible();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

it("follows a pinch between the scales 1 and 8", async () => {
  await renderPhotoViewer();

  for (const [scale, expected] of [
    [2, 2],
    [20, 8],
    [0.01, 1],
  ]) {
    await performGesture("photo-pinch", [{ scale: 1 }, { scale }]);

    expect(getAnimatedStyle(screen.getByTestId("zoomable-photo")).transform).toContainEqual({
      scale: expected,
    });
  }
});

it("keeps the double-tapped point of the photo under the finger", async () => {
  await renderPhotoViewer();
  fireEvent(screen.getByRole("img", { name: "Photo 1 of 2" }), "layout", {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });

  await performGesture("photo-double-tap", [{ x: 300, y: 250 }]);

  expect(getAnimatedStyle(screen.getByTestId("zoomable-photo")).transform).toEqual([
    { translateX: -200 },
    { translateY: 100 },
    { scale: 3 },
  ]);
});

it("shows marks on a measured photo only, as a thumbnail and in the viewer", async () => {
  const photoAlignment = createAlignment({ photoName: "b.jpg" });
  await renderResult({
    photoNames: ["a.jpg", "b.jpg"],
    charges: [{ photoAlignment, shots: [{ impact: [5, 5] }] }],
  });
  const queryMarks = (role, name) =>
    within(screen.getByRole(role, { name })).queryByTestId("mark-drawing");
  expect(queryMarks("button", "View photo 1")).toBeNull();
  expect(queryMarks("button", "View photo 2")).not.toBeNull();

  await pressButton("View photo 2");

  expect(queryMarks("img", "Photo 2 of 2")).not.toBeNull();
});
