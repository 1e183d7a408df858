import { sort } from "d3-array";

import { getCalibre } from "./calibres";
import { listProjectiles } from "./listProjectiles";
import type { Projectile } from "./projectile";

export const FILTER_KINDS = ["bullet", "cartridge", "pellet"] as const;
type FilterKind = (typeof FILTER_KINDS)[number];

/** "" admits every row. `calibre` is a label of `CALIBRES`. */
export type ProjectileFilter = { calibre: string; maker: string; kind: FilterKind | "" };

export const EMPTY_PROJECTILE_FILTER: ProjectileFilter = { calibre: "", maker: "", kind: "" };

/** A rimfire round is also a cartridge. */
const hasKind = (projectile: Projectile, kind: FilterKind): boolean =>
  kind === "cartridge" ? projectile.cartridge !== undefined : projectile.kind === kind;

export const filterProjectiles = (
  projectiles: readonly Projectile[],
  { calibre, maker, kind }: ProjectileFilter,
): Projectile[] =>
  projectiles.filter(
    (projectile) =>
      (kind === "" || hasKind(projectile, kind)) &&
      (maker === "" || projectile.maker === maker) &&
      (calibre === "" || getCalibre(projectile.diameterIn).label === calibre),
  );

export const listMakers = (): string[] =>
  sort(new Set(listProjectiles().map(({ maker }) => maker)), (maker) => maker.toLowerCase());
