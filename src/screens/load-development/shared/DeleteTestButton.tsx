import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteRecordButton } from "../../../components";

export const DeleteTestButton = ({ testId }: { testId: string }): ReactElement => {
  const { t } = useTranslation();

  return (
    <DeleteRecordButton
      collection="loadTests"
      id={testId}
      label={t("loadDevelopment.overview.delete")}
      question={t("loadDevelopment.overview.deleteQuestion")}
      describeScope={() => t("loadDevelopment.overview.deleteMessage")}
    />
  );
};
