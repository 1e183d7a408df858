import type { NamedOffset } from "../../src/validation";

export const SUPPRESSOR_OFFSET: NamedOffset = {
  id: "suppressor",
  name: "Suppressor",
  vertical: { text: "-0.3", unit: "MIL" },
  horizontal: { text: "0.2", unit: "MIL" },
  isActive: false,
};
