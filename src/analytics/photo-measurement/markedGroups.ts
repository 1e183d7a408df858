import type { MarkedGroup } from "../../types";
import type { SessionGroup } from "../../validation";

/** The groups of a session that were measured on any photo. */
export const listMarkedSessionGroups = (
  groups: readonly Pick<SessionGroup, "photoMeasurement">[],
): MarkedGroup[] =>
  groups
    .flatMap(({ photoMeasurement }) => photoMeasurement ?? [])
    .map(({ alignment, impacts }) => ({
      alignment,
      holes: impacts.map((impact, index) => ({ impact, label: String(index + 1), isFlyer: false })),
    }));

export const selectGroupsOnPhoto = (
  groups: readonly MarkedGroup[],
  photoName: string,
): MarkedGroup[] => groups.filter(({ alignment }) => alignment.photoName === photoName);
