import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components";
import type { TransferFailure } from "./useTransfer";
import { WarningCard } from "./WarningCard";

export const FailureCard = ({ direction, message }: TransferFailure): ReactElement => {
  const { t } = useTranslation();

  return (
    <WarningCard tone="danger" title={t(`backup.${direction}.failed`)} message={message}>
      <Notice message={t("backup.nothingChanged")} />
    </WarningCard>
  );
};
