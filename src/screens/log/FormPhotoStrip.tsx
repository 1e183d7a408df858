import type { ComponentProps, ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";

import { PhotoStrip } from "../../components";
import { useAddFormPhotos } from "./useAddFormPhotos";

type Props = Pick<ComponentProps<typeof PhotoStrip>, "markedGroups">;

/** The `photoNames` of the enclosing `FormProvider`. */
export const FormPhotoStrip = ({ markedGroups }: Props): ReactElement => {
  const form = useFormContext<{ photoNames: string[] }>();
  const { field } = useController({ control: form.control, name: "photoNames" });
  const addPhotos = useAddFormPhotos(form);

  return (
    <PhotoStrip
      photoNames={field.value}
      markedGroups={markedGroups}
      onAdd={addPhotos}
      onRemove={(removedName) =>
        field.onChange(form.getValues("photoNames").filter((name) => name !== removedName))
      }
    />
  );
};
