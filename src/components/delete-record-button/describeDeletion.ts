import { i18n } from "../../i18n";

const COUNT_KEYS = {
  loads: "rifles.loadCount",
  zeros: "rifles.zeroCount",
  tests: "rifles.testCount",
  velocityStrings: "velocityStrings.stringCount",
  groups: "log.groupCount",
  scoredStrings: "log.scoreBook.stringCount",
  photos: "log.photoCount",
} as const;

type DependantType = keyof typeof COUNT_KEYS;

/** "`subject` is deleted with 2 loads, 3 zeros and 1 test." A count of 0 is omitted. */
export const describeDeletion = (
  subject: string,
  dependantCounts: Partial<Record<DependantType, number>>,
): string => {
  const phrases = Object.entries(dependantCounts)
    .filter(([, count]) => count > 0)
    .map(([type, count]) => i18n.t(COUNT_KEYS[type as DependantType], { count }));
  const last = phrases.pop();

  if (last === undefined) return i18n.t("common.deletion.alone", { subject });
  if (phrases.length === 0) return i18n.t("common.deletion.withOne", { subject, last });
  return i18n.t("common.deletion.withSeveral", { subject, others: phrases.join(", "), last });
};
