import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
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
  onSaved: () => void;
};

type Editor<Form extends FieldValues, Values> = {
  form: UseFormReturn<Form, unknown, Values>;
  /** Focuses the first invalid field, or saves. A second call after a save does nothing. */
  submitForm: () => Promise<void>;
  /** Lets the editor be left without a question, such as after its record is deleted. */
  releaseGuard: () => void;
};

export const useEditorForm = <Form extends FieldValues, Values>({
  schema,
  defaultValues,
  saveValues,
  onSaved,
}: EditorOptions<Form, Values>): Editor<Form, Values> => {
  const form = useForm<Form, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const runWrite = useWriteOperation();
  const isSaved = useRef(false);

  const saveAndLeave = (values: Values): void => {
    if (isSaved.current || !runWrite((database) => saveValues(database, values))) return;
    isSaved.current = true;
    releaseGuard();
    onSaved();
  };

  return { form, submitForm: () => form.handleSubmit(saveAndLeave)(), releaseGuard };
};
