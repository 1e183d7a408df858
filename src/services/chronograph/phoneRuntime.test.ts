import { runInNewContext } from "node:vm";

import { build } from "esbuild";

import { encodeLines, GARMIN_HEADER } from "../../../test/factories/chronographFile";
import { createFitFile } from "../../../test/factories/fitFile";
import { createWorkbook } from "../../../test/factories/workbook";

/**
 * Jest resolves the Node builds of fflate and papaparse. This bundles the files that Metro resolves
 * and runs them with React Native's globals: no Worker, DOMParser or Buffer, and a Blob without
 * `arrayBuffer`. An import of a Node or native module fails the bundle.
 */
const parseInPhoneRuntime = async (bytes) => {
  const { outputFiles } = await build({
    entryPoints: [require.resolve("./index")],
    bundle: true,
    write: false,
    format: "iife",
    globalName: "chronograph",
    platform: "neutral",
    mainFields: ["react-native", "browser", "main"],
    conditions: ["react-native"],
    define: { "process.env.NODE_ENV": '"production"' },
  });
  const script = `${outputFiles[0].text}; chronograph.parseChronographFile(new Uint8Array(bytes))`;
  return runInNewContext(script, {
    bytes,
    Blob: function Blob() {},
    TextDecoder,
    TextEncoder,
    queueMicrotask,
    setTimeout,
  });
};

describe("with React Native's module resolution and globals", () => {
  it("reads a CSV file", async () => {
    const { series } = await parseInPhoneRuntime(encodeLines([GARMIN_HEADER, '1,"2,701.5"']));

    expect(series).toEqual([{ name: null, unit: "fps", velocities: [2701.5] }]);
  });

  it("reads a FIT file", async () => {
    const { series } = await parseInPhoneRuntime(createFitFile([845.312]));

    expect(series[0].velocities).toEqual([845.312]);
  });

  it("reads a sheet above the 512 kB at which fflate starts a Worker", async () => {
    const shots = Array.from({ length: 600 }, (_, index) => [
      index + 1,
      2701.5,
      "note ".repeat(200),
    ]);

    const { series } = await parseInPhoneRuntime(
      createWorkbook({ Sheet1: [GARMIN_HEADER.split(","), ...shots] }),
    );

    expect(series[0].velocities).toEqual(Array(600).fill(2701.5));
  });
});
