export { BackupError, type BackupFailure } from "./backupError";
export { BACKUP_MIME_TYPE } from "./backupFormat";
export * from "./commitImport";
export * from "./createProgressReporter";
export * from "./planExport";
export * from "./stageImport";
export * from "./writeBackup";
