import { createContext } from "react";
import { useStore } from "zustand";

import type { CollectionName, Database, RecordMap, RecordTypes } from "../services/storage";
import { DISPLAY_UNITS, type DisplayUnits } from "../units";
import type { UserPreferences } from "../validation";
import { useRequiredContext } from "./useRequiredContext";

export const DatabaseContext = createContext<Database | undefined>(undefined);

export const useDatabase = (): Database => useRequiredContext(DatabaseContext, "DatabaseContext");

/** All records of a collection by id. The first use reads the collection from storage. */
export const useRecords = <Name extends CollectionName>(collection: Name): RecordMap<Name> => {
  const database = useDatabase();
  return useStore(database.store, () => database.getRecords(collection));
};

export const useRecord = <Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): RecordTypes[Name] | undefined => {
  const database = useDatabase();
  return useStore(database.store, () =>
    id === undefined ? undefined : database.getRecords(collection).get(id),
  );
};

export const usePreference = <Key extends keyof UserPreferences>(key: Key): UserPreferences[Key] =>
  useStore(useDatabase().store, (state) => state.preferences[key]);

export const useDisplayUnits = (): DisplayUnits => DISPLAY_UNITS[usePreference("unitSystem")];
