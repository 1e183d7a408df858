import type { Dispatch, ReactElement, SetStateAction } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../../components";
import { useNameOptions } from "../../../hooks";
import type { SessionFilter } from "../../../types";

const FILTER_COLLECTIONS = { rifleId: "rifles", venueId: "venues" } as const;

export type SetSessionFilter = Dispatch<SetStateAction<SessionFilter>>;

type Props = { name: keyof SessionFilter; value: string | undefined; setFilter: SetSessionFilter };

export const SessionFilterField = ({ name, value, setFilter }: Props): ReactElement => {
  const { t } = useTranslation();
  const options = useNameOptions(FILTER_COLLECTIONS[name], t(`log.sessions.filters.${name}.all`));

  return (
    <SelectField
      label={t(`log.sessions.filters.${name}.label`)}
      isLabelHidden
      options={options}
      value={value ?? ""}
      onChange={(id) => setFilter((filter) => ({ ...filter, [name]: id || undefined }))}
    />
  );
};
