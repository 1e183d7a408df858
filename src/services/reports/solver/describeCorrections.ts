import { isCorrectionIncluded } from "../../../analytics";
import type { TrajectoryInput } from "../../../ballistics";
import { i18n } from "../../../i18n";
import {
  type CorrectionSettings,
  OPTIONAL_CORRECTIONS,
  type OptionalCorrection,
} from "../../../validation";

const describeCorrections = (
  status: "included" | "omitted",
  names: readonly OptionalCorrection[],
): string | undefined => {
  if (names.length === 0) return undefined;

  const corrections = names.map((name) => i18n.t(`solver.corrections.inSentence.${name}`));
  return i18n.t(`solver.corrections.${status}`, { corrections: corrections.join(", ") });
};

/** "Includes spin drift, Coriolis." `undefined` if the solution includes no optional correction. */
export const describeIncludedCorrections = (input: TrajectoryInput): string | undefined =>
  describeCorrections(
    "included",
    OPTIONAL_CORRECTIONS.filter((name) => isCorrectionIncluded(input, name)),
  );

/** Names the corrections that are enabled in `settings` but lack an input. */
export const describeOmittedCorrections = (
  input: TrajectoryInput,
  settings: CorrectionSettings,
): string | undefined =>
  describeCorrections(
    "omitted",
    OPTIONAL_CORRECTIONS.filter((name) => settings[name] && !isCorrectionIncluded(input, name)),
  );
