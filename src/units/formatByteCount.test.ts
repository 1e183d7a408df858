import { formatByteCount } from "./formatByteCount";

it.each([
  [1, "1 KB"],
  [12_000, "12 KB"],
  [3_440_000, "3.4 MB"],
  [16e9, "16 GB"],
])("formats %i bytes as %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
