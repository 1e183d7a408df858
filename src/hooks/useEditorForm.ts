import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef } from "react";
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

import type { Database } from "../services/storage";
import { useDiscardGuard } from "./useDiscardGuard";
import { useWriteOperation } from "./useWriteOperation";

type EditorOptions<Form extends FieldValues, Values> = {
  schema: z.ZodType<Values, Form>;
  defaultValues: DefaultValues<Form>;
  /** Runs as one transaction. After a storage failure, the form stays filled. */
  saveValues: (database: Database, values: Values) => void;
  /** Leaves the editor. */
  onSaved: (values: Values) => void;
  /** Replaces the default message of the question that precedes leaving with unsaved changes. */
  discardMessage?: string;
};

type Editor<Form extends FieldValues, Values> = {
  form: UseFormReturn<Form, unknown, Values>;
  /** Focuses the first invalid field, or saves. A second call after a save does nothing. */
  submitForm: () => Promise<void>;
  /** Lets the editor be left without a question, such as after its record is deleted. */
  releaseGuard: () => void;
};

/**
 * After a failed save, validates the whole form on each change. react-hook-form updates only the
 * error of the changed field, which would leave an error that another field has resolved.
 */
const useCrossFieldValidation = <Form extends FieldValues, Values>({
  formState: { isSubmitted },
  trigger,
  watch,
}: UseFormReturn<Form, unknown, Values>): void => {
  useEffect(() => {
    if (!isSubmitted) return undefined;
    const subscription = watch(() => void trigger());
    return () => subscription.unsubscribe();
  }, [isSubmitted, trigger, watch]);
};

export const useEditorForm = <Form extends FieldValues, Values>({
  schema,
  defaultValues,
  saveValues,
  onSaved,
  discardMessage,
}: EditorOptions<Form, Values>): Editor<Form, Values> => {
  const form = useForm<Form, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const releaseGuard = useDiscardGuard(form.formState.isDirty, discardMessage);
  const runWrite = useWriteOperation();
  const isSaved = useRef(false);
  useCrossFieldValidation(form);

  const saveAndLeave = (values: Values): void => {
    if (isSaved.current || !runWrite((database) => saveValues(database, values))) return;
    isSaved.current = true;
    releaseGuard();
    onSaved(values);
  };

  return { form, submitForm: () => form.handleSubmit(saveAndLeave)(), releaseGuard };
};
