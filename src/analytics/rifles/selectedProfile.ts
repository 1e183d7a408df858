import { greatest } from "d3-array";

import { isRifleComplete, type Profile, type Zero } from "../../validation";
import { listProfiles, type ProfileRecords } from "./listProfiles";
import { findLastZero } from "./listZeros";

/** Version 1 stored no `lastZeroId` after a deletion; the newest zero then counts as selected. */
export const findSelectedZero = (
  zeros: ProfileRecords["zeros"],
  lastZeroId: string | undefined,
): Zero | undefined =>
  lastZeroId ? zeros.get(lastZeroId) : greatest(zeros.values(), (zero) => zero.savedAt);

/** No other load or zero replaces an unreadable one. */
export const findSelectedProfile = (
  { rifles, loads, zeros }: ProfileRecords,
  lastZeroId: string | undefined,
): Profile | undefined => {
  const selectedZero = findSelectedZero(zeros, lastZeroId);
  const load = selectedZero && loads.get(selectedZero.loadId);
  if (!load) return undefined;

  const rifle = rifles.get(load.rifleId);
  const zero = findLastZero(zeros.values(), load.id);
  return rifle && isRifleComplete(rifle) && zero ? { rifle, load, zero } : undefined;
};

/** The profile with the newest zero, among those of `preferredRifleId` if it has any. */
export const findReplacementProfile = (
  records: ProfileRecords,
  preferredRifleId: string | undefined,
): Profile | undefined => {
  const profiles = listProfiles(records);
  const preferredProfiles = profiles.filter(({ rifle }) => rifle.id === preferredRifleId);
  const candidates = preferredProfiles.length > 0 ? preferredProfiles : profiles;
  return greatest(candidates, ({ zero }) => zero.savedAt);
};
