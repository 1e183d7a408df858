import { countSkippedRecords } from "../services/storage";
import { useDatabaseValue } from "./useDatabase";

/** The number of unreadable records found so far. It grows as screens read their collections. */
export const useSkippedRecordCount = (): number => useDatabaseValue(countSkippedRecords);
