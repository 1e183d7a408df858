export * from "./readRifleFile";
export * from "./rifleFileFormat";
export * from "./shareRifleFile";
