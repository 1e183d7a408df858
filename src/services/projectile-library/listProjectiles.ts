import memoizeOne from "memoize-one";

import { parseProjectile, type Projectile } from "./projectile";
import rows from "./projectiles.json";

/** Metro's `inlineRequires` loads the data on the first call. */
export const listProjectiles = memoizeOne((): readonly Projectile[] => rows.map(parseProjectile));

export const getProjectile = (id: string): Projectile => {
  const projectile = listProjectiles().find((candidate) => candidate.id === id);
  if (!projectile) throw new RangeError(`id ${id} is not in the projectile library`);
  return projectile;
};
