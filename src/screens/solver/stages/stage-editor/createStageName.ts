import { i18n } from "../../../../i18n";
import type { Stage } from "../../../../validation";

/** "Stage N", with the lowest number that none of `stages` has. */
export const createStageName = (stages: Iterable<Stage>): string => {
  const usedNames = new Set([...stages].map(({ name }) => name));

  for (let number = 1; ; number += 1) {
    const name = i18n.t("solver.stages.defaultName", { number });
    if (!usedNames.has(name)) return name;
  }
};
