import { type NavigationProp, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues } from "react-hook-form";
import { AppState } from "react-native";

import { deleteFormDraft, saveFormDraft } from "../services/storage";
import type { TabRoutes } from "../types";
import { useAppNavigation } from "./useAppNavigation";
import { useDatabase } from "./useDatabase";

/** Keeps a draft of the form, and of the routes that lead to it, while the app is in the background. */
export const useBackgroundDraft = (getValues: () => FieldValues, isDirty: boolean): void => {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;

  const saveDraft = useEffectEvent(() => {
    const tabState = navigation.getParent<NavigationProp<TabRoutes>>().getState();
    const { routes } = navigation.getState();
    saveFormDraft(database, {
      tabName: tabState.routes[tabState.index].name,
      routes: routes.slice(0, routes.findIndex(({ key }) => key === routeKey) + 1),
      values: { photoNames: [], ...getValues() },
      isDirty,
    });
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "background") saveDraft();
      if (status === "active") deleteFormDraft(database);
    });
    return () => subscription.remove();
  }, [database]);
};
