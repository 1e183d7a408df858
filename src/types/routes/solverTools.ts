export type SolverToolsRoutes = object;
