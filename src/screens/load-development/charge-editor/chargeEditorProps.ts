import type { ChargeResult, LoadTest } from "../../../validation";

/** `charge` is the one of `charges` that is being edited. */
export type ChargeEditorProps = {
  test: LoadTest;
  charges: readonly ChargeResult[];
  charge: ChargeResult;
};
