import { useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { attemptCleanup, deleteUnreferencedPhotos, type FormDraft } from "../services/storage";
import { useBackgroundDraft } from "./useBackgroundDraft";
import { useDatabase } from "./useDatabase";
import { useEditorForm } from "./useEditorForm";

type EditorHook<Form extends FieldValues, Values> = typeof useEditorForm<Form, Values>;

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
