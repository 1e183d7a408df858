import { memo, type ReactElement, useEffect, useState } from "react";
import { useController } from "react-hook-form";

import { PhotoStrip } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { deleteUnreferencedPhotos } from "../../../services/storage";
import type { SessionSectionProps } from "./sessionSectionProps";

export const SessionPhotos = memo(function SessionPhotos({
  form,
}: SessionSectionProps): ReactElement {
  const { control, getValues } = form;
  const { value: photoNames, onChange } = useController({ control, name: "photoNames" }).field;
  const runWrite = useWriteOperation();
  const [addedNames] = useState(() => new Set<string>());

  // A photo is stored when it is added. Closing the form deletes those that no save has referenced.
  useEffect(
    () => () => void runWrite((database) => deleteUnreferencedPhotos(database, [...addedNames])),
    [addedNames, runWrite],
  );

  const addPhotos = (newNames: string[]): void => {
    newNames.forEach((name) => addedNames.add(name));
    onChange([...getValues("photoNames"), ...newNames]);
  };

  const removePhoto = (removedName: string): void =>
    onChange(getValues("photoNames").filter((name) => name !== removedName));

  return <PhotoStrip photoNames={photoNames} onAdd={addPhotos} onRemove={removePhoto} />;
});
