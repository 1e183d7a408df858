import {
  fillFields,
  getField,
  getVisibleByText,
  openTab,
  pressButton,
  pressSegment,
} from "./actions";
import { expect, test } from "./fixtures";

const TAB_NAMES = ["Load Dev", "Log", "Tools", "More", "Solver"];

const openSettings = async (page) => {
  await page.goto("/?data=sample");
  await openTab(page, "More");
  await pressButton(page, /^Settings/);
};

test("no tab requests another origin", async ({ page, baseURL }) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  page.on("websocket", (socket) => origins.add(new URL(socket.url()).origin));
  await page.goto("/?data=sample");
  await expect(page.getByRole("tab")).toHaveCount(TAB_NAMES.length);

  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName(name);
  }

  expect([...origins]).toEqual([baseURL]);
});

test("the System theme follows a change of the device's colour scheme", async ({ page }) => {
  await page.emulateMedia({ colorScheme: "light" });
  await openSettings(page);
  const title = page.getByRole("heading", { name: "Settings" });

  await pressSegment(page, "System");
  await expect(title).toHaveCSS("color", "rgb(7, 92, 34)");

  await page.emulateMedia({ colorScheme: "dark" });
  await expect(title).toHaveCSS("color", "rgb(43, 255, 91)");
});

test("scanlines do not intercept presses", async ({ page }) => {
  await openSettings(page);
  await page.getByRole("switch", { name: "Scanlines" }).click();

  await pressSegment(page, "Imperial");

  await expect(page.getByRole("radio", { name: "Imperial" })).toBeChecked();
});

test("the app lock covers the content at launch", async ({ page }) => {
  await openSettings(page);
  await page.getByRole("switch", { name: "App lock" }).click();

  await page.goto("/?data=sample&biometrics=cancelled");

  await expect(page.getByRole("button")).toHaveText(["Unlock"]);
  await expect(getField(page, "Target distance")).toHaveCount(0);
});

test("a search after scrolling shows its best match at the top", async ({ page }) => {
  await page.goto("/");
  await openTab(page, "More");
  await pressButton(page, /^Guidance/);
  await fillFields(page, { "Search the guidance": "load" });
  await getVisibleByText(page, "Results", { exact: true }).hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole("heading", { name: "Results" })).not.toBeInViewport();

  await fillFields(page, { "Search the guidance": "pressure" });

  await expect(page.getByRole("heading", { name: "Results" })).toBeInViewport();
  await expect(page.getByRole("button", { name: /^Station pressure/ })).toBeInViewport();
});
