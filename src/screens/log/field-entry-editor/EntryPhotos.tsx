import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";

import { PhotoStrip } from "../../../components";
import type { FieldEntryForm } from "../../../validation";
import { useAddFormPhotos } from "../useAddFormPhotos";

export const EntryPhotos = (): ReactElement => {
  const form = useFormContext<FieldEntryForm>();
  const { value: photoNames, onChange } = useController({
    control: form.control,
    name: "photoNames",
  }).field;
  const addPhotos = useAddFormPhotos(form);

  return (
    <PhotoStrip
      photoNames={photoNames}
      onAdd={addPhotos}
      onRemove={(removedName) =>
        onChange(form.getValues("photoNames").filter((name) => name !== removedName))
      }
    />
  );
};
