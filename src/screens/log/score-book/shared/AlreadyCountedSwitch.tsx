import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { countTypedRounds } from "../../../../analytics";
import { SwitchRow } from "../../../../components";
import { useRecord, useRecords } from "../../../../hooks";
import type { StringSessionForm } from "../../../../validation";

/** Shown only if the form's session has typed rounds, which can include the new shots. */
export const AlreadyCountedSwitch = (): ReactElement | null => {
  const { t } = useTranslation();
  const strings = useRecords("scoredStrings");
  const sessionId = useWatch<StringSessionForm, "sessionId">({ name: "sessionId" });
  const session = useRecord("shootingSessions", sessionId);
  const { value, onChange } = useController<StringSessionForm, "isAlreadyCounted">({
    name: "isAlreadyCounted",
  }).field;
  const typedRoundCount = session ? countTypedRounds(strings.values(), session) : 0;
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
