import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { listMarkedSessionGroups } from "../../../analytics";
import { PhotoStrip } from "../../../components";
import type { SessionSectionProps } from "./sessionSectionProps";
import { useAddFormPhotos } from "../useAddFormPhotos";

export const SessionPhotos = ({ form }: SessionSectionProps): ReactElement => {
  const { control, getValues } = form;
  const { value: photoNames, onChange } = useController({ control, name: "photoNames" }).field;
  const markedGroups = useWatch({ control, name: "groups", compute: listMarkedSessionGroups });
  const addPhotos = useAddFormPhotos(form);

  const removePhoto = (removedName: string): void =>
    onChange(getValues("photoNames").filter((name) => name !== removedName));

  return (
    <PhotoStrip
      photoNames={photoNames}
      markedGroups={markedGroups}
      onAdd={addPhotos}
      onRemove={removePhoto}
    />
  );
};
