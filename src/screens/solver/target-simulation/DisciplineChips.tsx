import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceChips } from "../../../components";
import { FACE_DISCIPLINES, type FaceDiscipline } from "../../../validation";

type Props = { value: FaceDiscipline; onChange: (discipline: FaceDiscipline) => void };

export const DisciplineChips = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <ChoiceChips
      label={t("tools.target.discipline")}
      isLabelHidden
      options={FACE_DISCIPLINES.map((discipline) => ({
        value: discipline,
        label: t(`tools.target.disciplines.${discipline}`),
      }))}
      value={value}
      onChange={(choice) => onChange(FACE_DISCIPLINES.find((option) => option === choice) ?? value)}
    />
  );
};
