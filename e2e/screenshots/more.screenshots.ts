import { fillFields, getVisibleByText, openTab, pressButton } from "../actions";
import { defineScreenshots } from "./defineScreenshots";

const ARTICLE_TITLES = {
  drag: "G1 and G7",
  ladder: "The Ladder method",
  ocw: "The OCW method",
  pressure: "Station pressure",
};

defineScreenshots("more settings", { data: "sample" }, async (page, capture) => {
  await openTab(page, "More");
  await capture("more-menu");
  await pressButton(page, /^Settings/);
  await capture("more-settings");
  await fillFields(page, { "Click value": "15" });
  await capture("more-settings-invalid");
  await page.getByRole("switch", { name: "Scanlines" }).click();
  await page.getByRole("switch", { name: "App lock" }).click();
  await capture("more-settings-scanlines");
  await page.goto(`${page.url()}&biometrics=failed`);
  await page.getByRole("alert").waitFor();
  await capture("more-locked");
});

defineScreenshots("more guidance", {}, async (page, capture) => {
  await openTab(page, "More");
  await pressButton(page, /^Guidance/);
  await capture("more-guidance");
  await fillFields(page, { "Search the guidance": "pressure" });
  await capture("more-guidance-results");
  await fillFields(page, { "Search the guidance": "trebuchet" });
  await capture("more-guidance-no-match");
  for (const [name, title] of Object.entries(ARTICLE_TITLES)) {
    await fillFields(page, { "Search the guidance": title });
    await pressButton(page, new RegExp(`^${title},`));
    await capture(`more-article-${name}`);
    await pressButton(page, "Back");
  }
});

defineScreenshots("more article links", {}, async (page, capture) => {
  await openTab(page, "Load Dev");
  await pressButton(page, "Help");
  await getVisibleByText(page, "The OCW method").scrollIntoViewIfNeeded();
  await capture("more-article-links");
});

defineScreenshots("more support", { mail: "missing" }, async (page, capture) => {
  await openTab(page, "More");
  await pressButton(page, /^Privacy/);
  await capture("more-article-privacy");
  await pressButton(page, "Back");
  await pressButton(page, /^About/);
  await capture("more-about");
  await pressButton(page, "Back");
  await pressButton(page, /^Support/);
  await pressButton(page, "Why does another solver differ?");
  await capture("more-support");
  await pressButton(page, "Compose feedback");
  await getVisibleByText(page, /^Found a fault/).scrollIntoViewIfNeeded();
  await capture("more-support-no-mail");
});

defineScreenshots("crash", {}, async (page, capture) => {
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error("Simulated failure of createId");
    };
  });
  await pressButton(page, /^Add .*rifle/);
  await capture("crash");
});
