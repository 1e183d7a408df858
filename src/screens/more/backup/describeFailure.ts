import { i18n } from "../../../i18n";
import { BackupError, type BackupFailure } from "../../../services/backup";
import { SCHEMA_VERSION } from "../../../services/storage";
import { formatByteCount } from "../../../units";

/** A value comes from the imported file and can have any length. */
const MAXIMUM_VALUE_LENGTH = 80;

/** The cause of a failed export or import, in the user's words. */
export const describeFailure = (error: unknown): string => {
  const failure: BackupFailure =
    error instanceof BackupError ? error.failure : { reason: "readFailed" };
  const { reason, section, index = 0, value = "", byteCount = 0 } = failure;

  return i18n.t(`backup.failures.${reason}`, {
    section: section ? i18n.t(`backup.sections.${section}`) : "",
    position: index + 1,
    value: value.slice(0, MAXIMUM_VALUE_LENGTH),
    size: formatByteCount(byteCount),
    supportedVersion: SCHEMA_VERSION,
  });
};
