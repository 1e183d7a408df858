import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { PhotoStrip } from "../../../components";
import type { SessionSectionProps } from "./sessionSectionProps";
import { useAddSessionPhotos } from "./useAddSessionPhotos";

export const SessionPhotos = ({ form }: SessionSectionProps): ReactElement => {
  const { control, getValues } = form;
  const { value: photoNames, onChange } = useController({ control, name: "photoNames" }).field;
  const addPhotos = useAddSessionPhotos(form);

  const removePhoto = (removedName: string): void =>
    onChange(getValues("photoNames").filter((name) => name !== removedName));

  return <PhotoStrip photoNames={photoNames} onAdd={addPhotos} onRemove={removePhoto} />;
};
