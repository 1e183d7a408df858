import { type NavigationProp, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { AppState } from "react-native";

import {
  attemptCleanup,
  deleteFormDraft,
  deleteUnreferencedPhotos,
  type FormDraft,
  saveFormDraft,
} from "../services/storage";
import type { TabRoutes } from "../types";
import { useAppNavigation } from "./useAppNavigation";
import { useDatabase } from "./useDatabase";
import { useEditorForm } from "./useEditorForm";

type EditorHook<Form extends FieldValues, Values> = typeof useEditorForm<Form, Values>;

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

/**
 * `useEditorForm` for a form of JSON values. The system may end the app in the background, as behind
 * the camera; the next launch then reopens the form, with any new photo in its `photoNames`.
 */
export const useRecoverableEditorForm = <Form extends FieldValues, Values>(
  options: Parameters<EditorHook<Form, Values>>[0],
): ReturnType<EditorHook<Form, Values>> => {
  const database = useDatabase();
  const params: { recoveredValues?: Form & FormDraft["values"] } | undefined = useRoute().params;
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
