import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import appJson from "../../../../app.json";
import { pressButton } from "../../../../test/actions";
import { addProfile } from "../../../../test/factories/profile";
import { renderMoreScreen } from "../../../../test/flows/more";

jest.mock("../appConfig", () => ({
  ...jest.requireActual("../appConfig"),
  FEEDBACK_RECIPIENT: "feedback@example.com",
}));

it("shows the feedback address", async () => {
  await renderMoreScreen(/^Support/);

  expect(screen.getByText("feedback@example.com")).toBeVisible();
});

it("shows an answer only after its question is pressed", async () => {
  await renderMoreScreen(/^Support/);
  expect(screen.queryByText(/Everything works offline/)).toBeNull();

  await pressButton("Does Boreline need a signal?");

  expect(screen.getByText(/Everything works offline/)).toBeVisible();
});

it("composes a mail that holds the versions and no records", async () => {
  const { services } = await renderMoreScreen(/^Support/, { addRecords: addProfile });
  const openUrl = jest.spyOn(services.linking, "openUrl");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(26);

  await pressButton("Compose feedback");

  const { protocol, pathname, searchParams } = new URL(openUrl.mock.lastCall[0]);
  const expectedSystem = Platform.select({ ios: "iOS 26", android: "Android API 26" });
  expect(protocol).toBe("mailto:");
  expect(decodeURIComponent(pathname)).toBe("feedback@example.com");
  expect(Object.fromEntries(searchParams)).toEqual({
    subject: "Boreline feedback",
    body: `\r\n\r\nBoreline ${appJson.expo.version} on ${expectedSystem}`,
  });
});

it("shows a toast when there is no mail app", async () => {
  await renderMoreScreen(/^Support/, { failures: { mail: "missing" } });

  await pressButton("Compose feedback");

  expect(screen.getByText(/^No mail app is set up/)).toBeVisible();
});
