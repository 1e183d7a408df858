import { createFitFile } from "../../../test/factories/fitFile";
import { parseChronographFile } from "./parseChronographFile";

const parseVelocities = async (bytes) => (await parseChronographFile(bytes)).series[0].velocities;

it("reads a session in m/s, with the local time of its first shot", async () => {
  const bytes = createFitFile([845.312, 841.6], { startDate: new Date(2026, 4, 12, 10, 16, 56) });

  expect((await parseChronographFile(bytes)).series).toEqual([
    { name: null, unit: "m/s", velocities: [845.312, 841.6], startTime: "2026-05-12 10:16:56" },
  ]);
});

it("orders the shots by their numbers", async () => {
  const bytes = createFitFile([803, 801, 802], { shotNumbers: [4, 1, 2] });

  expect(await parseVelocities(bytes)).toEqual([801, 802, 803]);
});

it("reads a speed of 0 and the invalid value as missed shots", async () => {
  expect(await parseVelocities(createFitFile([801, 0, null, 802]))).toEqual([801, null, null, 802]);
});

it("says that a file has no shots", async () => {
  await expect(parseVelocities(createFitFile([]))).rejects.toThrow("has no shots");
});

it("says that a truncated file is damaged", async () => {
  const bytes = createFitFile([801, 802]);

  await expect(parseVelocities(bytes.subarray(0, bytes.length - 5))).rejects.toThrow("is damaged");
});

it("says that a file with a changed speed is damaged", async () => {
  const bytes = createFitFile([801, 802]);
  bytes[bytes.length - 7] ^= 1;

  await expect(parseVelocities(bytes)).rejects.toThrow("is damaged");
});

it("refuses a file over the size limit", async () => {
  const bytes = new Uint8Array(256 * 1024 + 1);
  bytes.set(createFitFile([801]));

  await expect(parseVelocities(bytes)).rejects.toThrow("over 256 KB");
});
