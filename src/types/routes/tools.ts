export type ToolsRoutes = {
  ToolsMenu: undefined;
};
