import type { SolverToolsRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const SOLVER_TOOLS_SCREENS: ScreenTable<SolverToolsRoutes> = {};
