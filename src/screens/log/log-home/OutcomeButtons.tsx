import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { FIELD_OUTCOMES } from "../../../validation";

/** The first of the two taps that record a field entry. */
export const OutcomeButtons = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      {FIELD_OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          className="grow"
          label={t(`log.outcomes.${outcome}`)}
          accessibilityLabel={t(`log.fieldLog.add.${outcome}`)}
          onPress={() => navigation.navigate("FieldEntryEditor", { outcome })}
        />
      ))}
    </>
  );
};
