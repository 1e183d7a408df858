/** What the projectile library or the box screen hands back to the load editor. */
export type ProjectileChoice =
  | { source: "library"; projectileId: string }
  | {
      source: "box";
      bc: string;
      dragModel: "G1" | "G7";
      muzzleVelocity: { text: string; unit: "m/s" | "fps" };
    };

/** `rifleId` is that of the load editor below these screens in the stack. */
export type ProjectileRoutes = {
  ProjectileLibrary: { rifleId: string; projectile: "bullet" | "pellet" };
  BoxBc: { rifleId: string };
};
