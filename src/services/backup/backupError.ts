import type { FileSystem } from "../device";
import type { BackupKey } from "./backupFormat";

type FailureReason =
  | "emptyFile"
  | "notJson"
  | "notUtf8"
  | "notBackup"
  | "newerVersion"
  | "unknownVersion"
  | "truncated"
  | "malformed"
  | "fileTooLarge"
  | "valueTooLarge"
  | "nestingTooDeep"
  | "invalidSection"
  | "invalidRecord"
  | "duplicateId"
  | "danglingReference"
  | "danglingSelection"
  | "invalidPhotoName"
  | "insufficientSpace"
  | "writeFailed"
  | "readFailed"
  | "saveFailed"
  | "shareFailed";

export type BackupFailure = {
  reason: FailureReason;
  section?: Exclude<BackupKey, "format">;
  /** The index of the array element in `section`. */
  index?: number;
  /** The offending field path, id, name or version, or the exceeded depth. */
  value?: string;
  /** The exceeded limit or the missing space. */
  byteCount?: number;
};

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, cause?: unknown) {
    super(`Backup operation failed: ${JSON.stringify(failure)}`, { cause });
    this.failure = failure;
  }
}

/** Runs `write` and reports any error of it as `writeFailed`. */
export const guardWrite = <Result>(write: () => Result): Result => {
  try {
    return write();
  } catch (error) {
    throw new BackupError({ reason: "writeFailed" }, error);
  }
};

export const assertAvailableSpace = (fileSystem: FileSystem, requiredByteCount: number): void => {
  const byteCount = requiredByteCount - fileSystem.getAvailableByteCount();
  if (byteCount > 0) throw new BackupError({ reason: "insufficientSpace", byteCount });
};
