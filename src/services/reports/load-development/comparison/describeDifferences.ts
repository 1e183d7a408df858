import { groups, sort } from "d3-array";

import type { DispersionMeasure, RankedVariant } from "../../../../analytics";
import { i18n } from "../../../../i18n";
import { formatChargeName } from "../../../../validation";

/** A required shot count is a rough estimate, so it is rounded up to one of these. */
const ROUNDED_SHOT_COUNTS = [5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200];

type Differences = RankedVariant["differences"];

/** "A", "A or B", "A, B or C". */
const joinNames = (differences: Differences, conjunction: "and" | "or"): string => {
  const names = differences.map(({ charge }) => formatChargeName(charge));
  return names.length === 1
    ? names[0]
    : i18n.t(`comparison.lists.${conjunction}`, {
        head: names.slice(0, -1).join(", "),
        last: names[names.length - 1],
      });
};

const describeProvenDifferences = (
  differences: Differences,
  measure: DispersionMeasure,
): string[] => {
  const provenDifferences = differences.filter(({ isProven }) => isProven);
  return provenDifferences.length === 0
    ? []
    : [
        i18n.t(`comparison.measures.${measure}.proven`, {
          names: joinNames(provenDifferences, "and"),
        }),
      ];
};

const roundShotCount = (shotCount: number | undefined): number | undefined =>
  shotCount && (ROUNDED_SHOT_COUNTS.find((count) => count >= shotCount) ?? Infinity);

const describeRequiredShots = (shotCount: number | undefined, differences: Differences): string => {
  if (shotCount === undefined) {
    return i18n.t("comparison.differences.identical", { names: joinNames(differences, "or") });
  }
  return shotCount === Infinity
    ? i18n.t("comparison.differences.tooClose", {
        names: joinNames(differences, "or"),
        shotCount: Math.max(...ROUNDED_SHOT_COUNTS),
      })
    : i18n.t("comparison.differences.requiredShots", {
        names: joinNames(differences, "and"),
        shotCount,
      });
};

/** What the shots prove about the first of `ranking`, which has at least two variants. */
export const summariseRanking = (
  ranking: readonly RankedVariant[],
  measure: DispersionMeasure,
): string => {
  const [{ differences, shotCount }] = ranking;
  const sentences = describeProvenDifferences(differences, measure);
  const unprovenDifferences = differences.filter(({ isProven }) => !isProven);
  if (unprovenDifferences.length > 0) {
    const wording = ranking.every((variant) => variant.shotCount === shotCount)
      ? "equalCounts"
      : "unequalCounts";
    const names = joinNames(unprovenDifferences, "or");
    sentences.push(i18n.t(`comparison.differences.unproven.${wording}`, { shotCount, names }));
  }
  return sentences.join(" ");
};

/** The proven `differences` of one variant, then the shots that would settle each of the others. */
export const describeDifferences = (
  differences: Differences,
  measure: DispersionMeasure,
): string => {
  const differencesByShotCount = groups(
    differences.filter(({ isProven }) => !isProven),
    ({ requiredShotCount }) => roundShotCount(requiredShotCount),
  );
  return [
    ...describeProvenDifferences(differences, measure),
    ...sort(differencesByShotCount, ([shotCount]) => shotCount).map((entry) =>
      describeRequiredShots(...entry),
    ),
  ].join(" ");
};
