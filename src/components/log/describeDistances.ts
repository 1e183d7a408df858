import { sort } from "d3-array";

import { i18n } from "../../i18n";
import { convertQuantity, formatQuantity, type Quantity } from "../../units";
import type { ShootingSession } from "../../validation";

/**
 * The distances of a session and of its groups, shortest first: "300, 600 m" or "100 yd, 300 m".
 * More than `maximumCount` of them are shortened to "10 to 50 m".
 */
export const describeDistances = (
  { distances = [], groups = [] }: Partial<Pick<ShootingSession, "distances" | "groups">>,
  maximumCount: number = Infinity,
): string | undefined => {
  const allDistances: Quantity[] = [...distances, ...groups.map((group) => group.distance)];
  if (allDistances.length === 0) return undefined;

  const distinctDistances = sort(
    new Map(allDistances.map((distance) => [convertQuantity(distance, "m"), distance])),
    ([distanceM]) => distanceM,
  ).map(([, distance]) => distance);
  const hasOneUnit = distinctDistances.every(({ unit }) => unit === distinctDistances[0].unit);
  const texts = distinctDistances.map((distance, index) =>
    hasOneUnit && index < distinctDistances.length - 1 ? distance.text : formatQuantity(distance),
  );

  return texts.length > maximumCount
    ? i18n.t("log.sessions.distanceRange", { shortest: texts[0], longest: texts[texts.length - 1] })
    : texts.join(", ");
};
