import Table from "lucide-react-native/icons/table";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard } from "../message-card/MessageCard";

/** Replaces a table while a field of its range is invalid. */
export const InvalidRangeCard = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <MessageCard
      icon={Table}
      title={t("solver.table.invalidRange.title")}
      message={t("solver.table.invalidRange.message")}
    />
  );
};
