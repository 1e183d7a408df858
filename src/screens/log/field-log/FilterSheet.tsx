import { sort } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type FieldEntryFilter, getSpeciesKey } from "../../../analytics";
import { SelectField, Sheet } from "../../../components";
import { useNameOptions } from "../../../hooks";
import { FIELD_OUTCOMES, type FieldEntry } from "../../../validation";
import type { FieldLog } from "./useFieldLog";

type Props = {
  fieldLog: FieldLog;
  onChange: (changes: FieldEntryFilter) => void;
  onClose: () => void;
};

export const FilterSheet = ({ fieldLog, onChange, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const venueOptions = useNameOptions("venues", t("log.sessions.filters.venueId.all"));
  const { filter, speciesNames } = fieldLog;

  return (
    <Sheet title={t("log.fieldLog.filters.title")} onClose={onClose}>
      <SelectField
        label={t("log.animal.species")}
        options={[
          { value: "", label: t("log.fieldLog.filters.allSpecies") },
          ...sort(speciesNames, (name) => getSpeciesKey(name)).map((name) => ({
            value: name,
            label: name,
          })),
        ]}
        value={filter.species ?? ""}
        onChange={(species) => onChange({ species: species || undefined })}
      />
      <SelectField
        label={t("log.fields.venue")}
        options={venueOptions}
        value={filter.venueId ?? ""}
        onChange={(venueId) => onChange({ venueId: venueId || undefined })}
      />
      <SelectField<FieldEntry["outcome"] | "">
        label={t("log.fields.outcome")}
        options={[
          { value: "", label: t("log.fieldLog.filters.allOutcomes") },
          ...FIELD_OUTCOMES.map((value) => ({
            value,
            label: t(`log.fieldLog.filters.outcomes.${value}`),
          })),
        ]}
        value={filter.outcome ?? ""}
        onChange={(outcome) => onChange({ outcome: outcome || undefined })}
      />
    </Sheet>
  );
};
