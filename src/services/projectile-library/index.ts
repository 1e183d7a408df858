export { CALIBRES } from "./calibres";
export * from "./filterProjectiles";
export * from "./listProjectiles";
export { LIBRARY_YEAR, PROJECTILE_KINDS, type Projectile } from "./projectile";
export * from "./searchProjectiles";
