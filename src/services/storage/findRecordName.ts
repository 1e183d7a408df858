import type { Database } from "./database";

export const findRecordName = (
  database: Database,
  collection: "loads" | "rifles" | "venues",
  id: string = "",
): string | undefined => database.getRecords(collection).get(id)?.name;
