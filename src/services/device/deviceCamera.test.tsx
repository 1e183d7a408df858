import { launchCamera } from "react-native-image-picker";
import { request } from "react-native-permissions";

import { deviceCamera } from "./deviceCamera";

jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"));
jest.mock("react-native-image-picker", () => ({ launchCamera: jest.fn() }));

beforeEach(() => launchCamera.mockReset());

it.each(["denied", "blocked"])(
  "does not launch the camera when the permission is %s",
  async (status) => {
    request.mockResolvedValueOnce(status);

    expect(await deviceCamera.takePhoto()).toEqual({ status: "denied" });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

it.each([
  [{ didCancel: true }, { status: "cancelled" }],
  [{ errorCode: "camera_unavailable" }, { status: "unavailable" }],
  [{ errorCode: "others" }, { status: "failed" }],
  [
    { assets: [{ uri: "file:///cache/1.jpg" }] },
    { status: "captured", temporaryUris: ["file:///cache/1.jpg"] },
  ],
])("converts the response %j", async (response, expected) => {
  launchCamera.mockResolvedValue(response);

  expect(await deviceCamera.takePhoto()).toEqual(expected);
});

it("limits a photo to 2048 px", async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await deviceCamera.takePhoto();

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048 }),
  );
});
