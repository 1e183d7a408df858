import { test as baseTest, expect } from "@playwright/test";

/** Every test also asserts that the page threw no error and requested no other origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const pageErrors = [];
    const foreignUrls = [];
    page.on("pageerror", (error) => pageErrors.push(error.message));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        foreignUrls.push(route.request().url());
        return route.abort();
      },
    );

    await runTest(page);

    expect(pageErrors).toEqual([]);
    expect(foreignUrls).toEqual([]);
  },
});

export { expect };
