export * from "./listCountedVelocitiesMps";
export * from "./listLoadStrings";
