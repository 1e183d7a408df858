import { type NavigationProp, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import {
  attemptCleanup,
  deleteFormDraft,
  deleteUnreferencedPhotos,
  saveFormDraft,
} from "../services/storage";
import type { TabRoutes } from "../types";
import { useAppNavigation } from "./useAppNavigation";
import { useDatabase } from "./useDatabase";
import { useEditorForm } from "./useEditorForm";

type PhotoForm = { photoNames: string[] };
type EditorHook<Form extends PhotoForm, Values> = typeof useEditorForm<Form, Values>;

/** Keeps a draft of the form, and of the routes that lead to it, while the app is in the background. */
export const useBackgroundDraft = (getValues: () => PhotoForm, isDirty: boolean): void => {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;

  const saveDraft = useEffectEvent(() => {
    const tabState = navigation.getParent<NavigationProp<TabRoutes>>().getState();
    const { routes } = navigation.getState();
    saveFormDraft(database, {
      tabName: tabState.routes[tabState.index].name,
      routes: routes.slice(0, routes.findIndex(({ key }) => key === routeKey) + 1),
      values: getValues(),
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

/**
 * `useEditorForm` for a form of JSON values with `photoNames`. Android may end the app while the
 * camera is open; the next launch then reopens the form with its values and the new photo.
 */
export const useRecoverableEditorForm = <Form extends PhotoForm, Values>(
  options: Parameters<EditorHook<Form, Values>>[0],
): ReturnType<EditorHook<Form, Values>> => {
  const database = useDatabase();
  const params: { recoveredValues?: Form } | undefined = useRoute().params;
  const [recoveredValues] = useState(params?.recoveredValues);
  const [defaultValues] = useState(options.defaultValues);
  const editor = useEditorForm({
    ...options,
    defaultValues: { ...defaultValues, ...recoveredValues },
  });
  const { formState, getValues, reset } = editor.form;
  useBackgroundDraft(getValues, formState.isDirty);

  useEffect(() => {
    if (!recoveredValues) return undefined;

    // The recovered values are unsaved changes, so leaving asks first.
    reset(defaultValues, { keepValues: true });
    return () =>
      attemptCleanup(() => deleteUnreferencedPhotos(database, recoveredValues.photoNames));
  }, [database, defaultValues, recoveredValues, reset]);

  return editor;
};
