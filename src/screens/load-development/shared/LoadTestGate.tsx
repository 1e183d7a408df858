import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { DeletedRecordScreen } from "../../../components";
import { useLoadTestRecords } from "../../../hooks";

type Props = { testId: string; children: (records: LoadTestRecords) => ReactElement };

/** Renders the screen of a test with its records, or says that the test was deleted. */
export const LoadTestGate = ({ testId, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const records = useLoadTestRecords(testId);

  return records ? (
    children(records)
  ) : (
    <DeletedRecordScreen title={t("loadDevelopment.title")} helpArticleId="loadTestList" />
  );
};
