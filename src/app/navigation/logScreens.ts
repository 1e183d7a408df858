import { LogHomeScreen } from "../../screens/log/log-home/LogHomeScreen";
import type { LogRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const LOG_SCREENS: ScreenTable<LogRoutes> = {
  LogHome: { component: LogHomeScreen },
};
