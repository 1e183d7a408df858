import { i18n } from "../../../i18n";
import { joinSummary } from "../../../units";
import { FIELD_OUTCOMES, type FieldEntry } from "../../../validation";

/** "2 hits · 1 miss". An outcome that did not occur is left out. */
export const describeOutcomes = (entries: readonly FieldEntry[]): string =>
  joinSummary(
    FIELD_OUTCOMES.map((outcome) => {
      const count = entries.filter((entry) => entry.outcome === outcome).length;
      return count > 0 && i18n.t(`log.outcomeCounts.${outcome}`, { count });
    }),
  );
