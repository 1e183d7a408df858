import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FieldEntryFilter } from "../../../analytics";
import { Button } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { FIELD_OUTCOMES } from "../../../validation";

/** The new entry starts with the species and the venue of `filter`. */
type Props = { filter: FieldEntryFilter };

/** The first of the two taps that record a field entry. */
export const OutcomeButtons = ({ filter: { species, venueId } }: Props): ReactElement => {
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
          onPress={() => navigation.navigate("FieldEntryEditor", { outcome, species, venueId })}
        />
      ))}
    </>
  );
};
