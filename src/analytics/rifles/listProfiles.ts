import { group } from "d3-array";

import { isRifleComplete, type Load, type Profile, type Rifle, type Zero } from "../../validation";
import { listRifleLoads } from "./listRifleLoads";
import { findLastZero } from "./listZeros";
import { sortByName } from "./sortByName";

export type ProfileRecords = {
  rifles: ReadonlyMap<string, Rifle>;
  loads: ReadonlyMap<string, Load>;
  zeros: ReadonlyMap<string, Zero>;
};

/** Every load that has a zero and a complete rifle, ordered by rifle name and then by load name. */
export const listProfiles = ({ rifles, loads, zeros }: ProfileRecords): Profile[] => {
  const zerosByLoadId = group(zeros.values(), (zero) => zero.loadId);

  return sortByName([...rifles.values()].filter(isRifleComplete)).flatMap((rifle) =>
    listRifleLoads(loads.values(), rifle.id).flatMap((load) => {
      const zero = findLastZero(zerosByLoadId.get(load.id) ?? [], load.id);
      return zero ? [{ rifle, load, zero }] : [];
    }),
  );
};
