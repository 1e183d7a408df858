import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ImportFileStep, Notice } from "../../../../components";
import type { FileStepProps } from "../../../../hooks";

export const FileStep = (props: FileStepProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ImportFileStep
      {...props}
      keyPrefix="log.shotMarker"
      helpArticleId="shotMarkerImport"
      icon={Target}
    >
      <Notice message={t("log.shotMarker.file.limits")} />
    </ImportFileStep>
  );
};
