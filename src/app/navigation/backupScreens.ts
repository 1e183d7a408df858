import { BackupScreen } from "../../screens/more/backup/BackupScreen";
import type { BackupRoutes } from "../../types";
import type { ScreenTable } from "./screenTable";

export const BACKUP_SCREENS: ScreenTable<BackupRoutes> = {
  Backup: { component: BackupScreen, hidesTabBar: true },
};
