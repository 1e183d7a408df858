import { i18n } from "../../../i18n";
import {
  type Correction,
  type CorrectionAxis,
  formatDirectedScopeAngle,
  formatScopeAngle,
  getCorrectionDirection,
} from "../../../units";

type AxisFormat = { title: string; formatCell: (correction: Correction) => string };

/** "R1.3" in the scope's unit. Without the usual space, the figures can be larger. */
export const formatDirectedAngle = (correction: Correction, axis: CorrectionAxis): string =>
  formatDirectedScopeAngle(correction, axis).replace(" ", "");

/** A direction that all of `corrections` share goes in the title. Otherwise each cell has its own. */
export const createAxisFormat = (
  axis: CorrectionAxis,
  corrections: readonly Correction[],
): AxisFormat => {
  const signs = corrections.flatMap((correction) => formatScopeAngle(correction).sign || []);

  return new Set(signs).size === 1
    ? {
        title: i18n.t(`solver.stages.card.headings.${getCorrectionDirection(axis, signs[0])}`),
        formatCell: (correction) => formatScopeAngle(correction).magnitudeText,
      }
    : {
        title: i18n.t(`solver.stages.card.headings.${axis}`),
        formatCell: (correction) => formatDirectedAngle(correction, axis),
      };
};
