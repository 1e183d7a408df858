export type ConverterId =
  "distance" | "length" | "mass" | "velocity" | "energy" | "angle" | "pressure" | "temperature";

export type ToolsRoutes = {
  ToolsMenu: undefined;
  WindEffect: undefined;
  Converters: { initialConverterId: ConverterId };
};
