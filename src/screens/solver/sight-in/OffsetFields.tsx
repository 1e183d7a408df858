import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { measureOffsetAngles } from "../../../analytics";
import { Button, Notice, TextField } from "../../../components";
import { useRecordId, useWriteOperation } from "../../../hooks";
import { describeOffsetAngles } from "../../../services/reports";
import { saveOffset } from "../../../services/storage";
import {
  findOffsetByName,
  MAXIMUM_OFFSET_COUNT,
  offsetAnglesSchema,
  offsetNameField,
} from "../../../validation";
import type { SightInResult } from "./sightInProps";

type Props = { result: SightInResult; onSaved: (message: string) => void };

/** Saves the group's distance from the stored zero under a name. An offset of that name is replaced. */
export const OffsetFields = ({
  result: { setup, target, group },
  onSaved,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const newId = useRecordId(undefined);
  const [nameText, setNameText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { load } = setup.profile;
  const { offsets = [] } = load;
  const replacedOffset = findOffsetByName(offsets, nameText);
  const otherOffsets = offsets.filter((offset) => offset !== replacedOffset);
  const { data: angles } = offsetAnglesSchema.safeParse(
    measureOffsetAngles(setup, otherOffsets, group.centre, target.distanceM),
  );
  const { data: name, error: nameError } = offsetNameField.safeParse(nameText);
  const isFull = otherOffsets.length >= MAXIMUM_OFFSET_COUNT;
  const error = isFull
    ? t("solver.offsets.full", { maximum: MAXIMUM_OFFSET_COUNT })
    : nameError?.issues[0].message;

  const submitOffset = (): void => {
    setIsSubmitted(true);
    if (!angles || name === undefined || isFull) return;

    const offset = { id: replacedOffset?.id ?? newId, name, ...angles, isActive: true };
    runWrite(
      (database) => saveOffset(database, load, offset),
      () => onSaved(t("solver.sightIn.save.offsetSaved", { name })),
    );
  };

  return (
    <>
      <TextField
        label={t("solver.sightIn.save.offsetName")}
        placeholder={t("solver.offsets.namePlaceholder")}
        hint={
          angles &&
          t(`solver.sightIn.save.${replacedOffset ? "replacedOffset" : "newOffset"}`, {
            name: nameText.trim(),
            position: describeOffsetAngles(angles),
          })
        }
        value={nameText}
        error={isSubmitted ? error : undefined}
        onChange={setNameText}
      />
      {angles ? (
        <Button label={t("solver.offsets.save")} onPress={submitOffset} />
      ) : (
        <Notice tone="wind" message={t("solver.sightIn.save.offsetOutOfRange")} />
      )}
    </>
  );
};
