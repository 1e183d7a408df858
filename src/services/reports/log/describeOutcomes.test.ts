import { createFieldEntry } from "../../../../test/factories/log";
import { describeOutcomes } from "./describeOutcomes";

it("counts the outcomes that occurred", () => {
  const entries = ["miss", "hit", "miss"].map((outcome) => createFieldEntry({ outcome }));

  expect(describeOutcomes(entries)).toBe("1 hit · 2 misses");
});
