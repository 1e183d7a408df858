import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { countTypedRounds } from "../../../../analytics";
import { VenueField, SwitchRow } from "../../../../components";
import { useRecord, useRecords } from "../../../../hooks";
import type { StringSessionForm } from "../../../../validation";
import { RifleFields } from "../../session-editor/RifleFields";

/** The venue and rifle of a new session or, for a stored one, whether its rounds hold the shots. */
export const SessionFields = (): ReactElement | null => {
  const { t } = useTranslation();
  const strings = useRecords("scoredStrings");
  const sessionId = useWatch<StringSessionForm, "sessionId">({ name: "sessionId" });
  const session = useRecord("shootingSessions", sessionId);
  const { value, onChange } = useController<StringSessionForm, "isAlreadyCounted">({
    name: "isAlreadyCounted",
  }).field;

  if (!session) {
    return (
      <>
        <VenueField />
        <RifleFields />
      </>
    );
  }

  const typedRoundCount = countTypedRounds(strings.values(), session);
  if (typedRoundCount <= 0) return null;
  return (
    <SwitchRow
      label={t("log.scoreBook.editor.alreadyCounted")}
      detail={t(`log.scoreBook.editor.alreadyCountedDetail.${value ? "on" : "off"}`, {
        rounds: t("log.roundCount", { count: typedRoundCount }),
      })}
      value={value}
      onChange={onChange}
    />
  );
};
