export { CALIBRES } from "./calibres";
export * from "./filterProjectiles";
export * from "./listProjectiles";
export { LIBRARY_YEAR, type Projectile } from "./projectile";
export * from "./searchProjectiles";
