import { sum } from "d3-array";

import { getButton } from "../actions";
import { test } from "../fixtures";

/** Wraps Metro's `__d`, which defines a module, to record the modules whose factory runs. */
const installModuleRecorder = () => {
  let defineModule;
  globalThis.moduleRecords = [];
  const defineRecordedModule = (factory, ...definition) => {
    const record = { byteCount: factory.toString().length, hasRun: false };
    globalThis.moduleRecords.push(record);
    defineModule(
      (...parameters) => {
        record.hasRun = true;
        factory(...parameters);
      },
      ...definition,
    );
  };
  Object.defineProperty(globalThis, "__d", {
    get: () => defineRecordedModule,
    set: (value) => (defineModule = value),
  });
};

const describeModules = (records) =>
  `${records.length} modules, ${(sum(records, ({ byteCount }) => byteCount) / 1e6).toFixed(2)} MB`;

test("start-up", async ({ page }) => {
  await page.addInitScript(installModuleRecorder);
  await page.goto("/?data=sample");
  // The first page load also runs the code that creates the sample data.
  await page.reload();
  await getButton(page, /^Selected load/).waitFor();

  const records = await page.evaluate(() => globalThis.moduleRecords);
  console.table({
    Bundle: describeModules(records),
    "Run before the first solution": describeModules(records.filter(({ hasRun }) => hasRun)),
  });
});
