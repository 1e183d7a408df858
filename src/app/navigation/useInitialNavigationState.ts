import type { InitialState } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useDatabase } from "../../hooks";
import { type FormDraft, hasFormDraft, recoverFormDraft } from "../../services/storage";

type InitialNavigation = { isReady: boolean; initialState?: InitialState };

/** `useRecoverableEditorForm` reads the `recoveredValues` parameter. */
const createNavigationState = ({ tabName, routes, values }: FormDraft): InitialState => {
  const stackRoutes = routes.map((route) =>
    route === routes.at(-1)
      ? { ...route, params: { ...route.params, recoveredValues: values } }
      : route,
  );
  return { routes: [{ name: tabName, state: { routes: stackRoutes } }] };
};

/** Reopens the form that was open when the system ended the app. */
export const useInitialNavigationState = (): InitialNavigation => {
  const database = useDatabase();
  const [navigation, setNavigation] = useState<InitialNavigation>(() => ({
    isReady: !hasFormDraft(database),
  }));

  useEffect(() => {
    if (navigation.isReady) return;
    void recoverFormDraft(database).then((draft) =>
      setNavigation({ isReady: true, initialState: draft && createNavigationState(draft) }),
    );
  }, [database, navigation.isReady]);

  return navigation;
};
