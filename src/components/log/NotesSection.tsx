import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "../section-header/SectionHeader";
import { Text } from "../text/Text";

type Props = { notes: string };

export const NotesSection = ({ notes }: Props): ReactElement | null => {
  const { t } = useTranslation();
  if (notes === "") return null;

  return (
    <>
      <SectionHeader title={t("log.fields.notes")} />
      <Text selectable>{notes}</Text>
    </>
  );
};
