import type { ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import type { Quantity, Unit } from "../../units";
import { NumberField, type NumberFieldProps } from "./NumberField";
import { QuantityField, type QuantityFieldProps } from "./QuantityField";
import { SelectField, type SelectFieldProps } from "./SelectField";
import { TextField, type TextFieldProps } from "./TextField";

// Each component here binds one kind of field to react-hook-form.

type BoundProps<Form extends FieldValues, Values, FieldValue, FieldProps> = Omit<
  FieldProps,
  "value" | "onChange" | "onBlur" | "error" | "ref"
> & {
  control: Control<Form, unknown, Values>;
  name: FieldPathByValue<Form, FieldValue>;
};

export const FormTextField = <Form extends FieldValues, Values>({
  control,
  name,
  ...fieldProps
}: BoundProps<Form, Values, string, TextFieldProps>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return <TextField {...fieldProps} {...field} error={fieldState.error?.message} />;
};

export const FormNumberField = <Form extends FieldValues, Values>({
  control,
  name,
  ...fieldProps
}: BoundProps<Form, Values, string, NumberFieldProps>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return <NumberField {...fieldProps} {...field} error={fieldState.error?.message} />;
};

export const FormQuantityField = <Form extends FieldValues, Values>({
  control,
  name,
  ...fieldProps
}: BoundProps<Form, Values, Quantity, QuantityFieldProps<Unit>>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return <QuantityField {...fieldProps} {...field} error={fieldState.error?.message} />;
};

export const FormSelectField = <Form extends FieldValues, Values>({
  control,
  name,
  ...fieldProps
}: BoundProps<Form, Values, string, SelectFieldProps<string>>): ReactElement => {
  const { field, fieldState } = useController({ control, name });
  return <SelectField {...fieldProps} {...field} error={fieldState.error?.message} />;
};
