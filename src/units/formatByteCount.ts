import { formatTrimmedDecimal } from "./format";

/** In decimal units, as the storage settings of iOS and Android show them: "12 KB", "3.4 MB". */
export const formatByteCount = (byteCount: number): string => {
  if (byteCount >= 1e9) return `${formatTrimmedDecimal(byteCount / 1e9, 1)} GB`;
  if (byteCount >= 1e6) return `${formatTrimmedDecimal(byteCount / 1e6, 1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
};
