export * from "./fonts";
export * from "./palettes";
