export type BackupRoutes = { Backup: undefined };
