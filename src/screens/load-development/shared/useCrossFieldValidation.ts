import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/**
 * After a failed save, validates the whole form on each change. react-hook-form updates only the
 * error of the changed field, which would leave an error that another field has resolved.
 */
export const useCrossFieldValidation = <Form extends FieldValues, Values>({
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
