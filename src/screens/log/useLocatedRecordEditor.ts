import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";

import {
  type LocationRequest,
  useAppNavigation,
  useEditorForm,
  useLocationRequest,
  useRecordId,
} from "../../hooks";
import { type LocatedCollectionName, type RecordTypes, saveRecord } from "../../services/storage";

type RecordValues<Name extends LocatedCollectionName> = Omit<RecordTypes[Name], "id">;

type Options<Name extends LocatedCollectionName, Form extends FieldValues> = {
  collection: Name;
  /** `undefined` for a new record. */
  storedId: string | undefined;
  schema: z.ZodType<RecordValues<Name>, Form>;
  defaultValues: DefaultValues<Form>;
};

type LocatedRecordEditor<Form extends FieldValues, Values> = ReturnType<
  typeof useEditorForm<Form, Values>
> & { locationRequest: LocationRequest };

/** The editor of a record with coordinates. A fix that arrives after the save is added to it. */
export const useLocatedRecordEditor = <
  Name extends LocatedCollectionName,
  Form extends FieldValues,
>({
  collection,
  storedId,
  schema,
  defaultValues,
}: Options<Name, Form>): LocatedRecordEditor<Form, RecordValues<Name>> => {
  const navigation = useAppNavigation();
  const id = useRecordId(storedId);
  const locationRequest = useLocationRequest();

  const editor = useEditorForm({
    schema,
    defaultValues,
    saveValues: (database, values) =>
      saveRecord(database, collection, { ...values, id } as RecordTypes[Name]),
    onSaved: () => {
      void locationRequest.attachPendingFix(collection, id);
      navigation.goBack();
    },
  });
  return { ...editor, locationRequest };
};
