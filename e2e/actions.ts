const matchName = (name) => ({ name, exact: typeof name === "string" });

// Unlike `getByRole`, the label and text locators also match covered screens and inactive tabs.

export const getVisibleByLabel = (page, label, options) =>
  page.getByLabel(label, options).filter({ visible: true });

export const getVisibleByText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

export const getButton = (page, name) => page.getByRole("button", matchName(name));

export const pressButton = (page, name) => getButton(page, name).click();

export const pressButtons = async (page, ...names) => {
  for (const name of names) await pressButton(page, name);
};

export const getSegment = (page, name) => page.getByRole("radio", matchName(name));

export const pressSegment = (page, name) => getSegment(page, name).click();

export const getTab = (page, name) => page.getByRole("tab", matchName(name));

export const openTab = (page, name) => getTab(page, name).click();

export const getField = (page, name) => page.getByRole("textbox", matchName(name));

export const fillFields = async (page, textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) await getField(page, label).fill(text);
};

export const selectOption = (page, name, label) =>
  page.getByRole("combobox", matchName(name)).selectOption({ label });

/** `click` waits by itself while the overlay covers its target. `page.mouse` does not. */
export const waitForDoubleTapGuard = (page) =>
  page.waitForFunction(() => !document.querySelector("[data-testid=double-tap-overlay]"));

/** Drags from the centre of `locator` by the given number of points. */
export const dragElement = async (page, locator, deltaX, deltaY) => {
  await waitForDoubleTapGuard(page);
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
  await page.mouse.up();
};

export const scrollToHeading = (page, name) =>
  page.getByRole("heading", matchName(name)).evaluate((element) => element.scrollIntoView());
