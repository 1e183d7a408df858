import { NavigationContext } from "@react-navigation/native";
import { createContext, useCallback, useContext, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";

import type { CollectionName, Database, RecordMap, RecordTypes } from "../services/storage";
import { type DisplayUnits, getDisplayUnits } from "../units/unitSystem";
import type { UserPreferences } from "../validation";
import { useRequiredContext } from "./useRequiredContext";

export const DatabaseContext = createContext<Database | undefined>(undefined);

export const useDatabase = (): Database => useRequiredContext(DatabaseContext, "DatabaseContext");

/**
 * Subscribes to the result of `selectValue`, which must keep its identity while it is unchanged.
 * A screen without the focus is not rendered for a change; it catches up when it regains the focus.
 */
export const useDatabaseValue = <Value>(selectValue: (database: Database) => Value): Value => {
  const database = useDatabase();
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener("focus", onChange);
      const unsubscribe = database.store.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [database, navigation],
  );

  return useSyncExternalStore(subscribe, () => selectValue(database));
};

/** All records of a collection by id. The first use reads the collection from storage. */
export const useRecords = <Name extends CollectionName>(collection: Name): RecordMap<Name> =>
  useDatabaseValue((database) => database.getRecords(collection));

export const useRecord = <Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): RecordTypes[Name] | undefined =>
  useDatabaseValue((database) =>
    id === undefined ? undefined : database.getRecords(collection).get(id),
  );

export const usePreference = <Key extends keyof UserPreferences>(key: Key): UserPreferences[Key] =>
  useDatabaseValue(({ store }) => store.getState().preferences[key]);

export const useDisplayUnits = (): DisplayUnits =>
  useDatabaseValue(useShallow(({ store }) => getDisplayUnits(store.getState().preferences)));
