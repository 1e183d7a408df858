import FlaskConical from "lucide-react-native/icons/flask-conical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listSuggestedCharges } from "../../../analytics";
import { useAppNavigation, useLoadTestRecords } from "../../../hooks";
import { formatChargeSummary, formatTestDay } from "../../../services/reports";
import { joinSummary } from "../../../units";
import { formatChargeName } from "../../../validation";
import { HistoryRow } from "./HistoryRow";

type Props = { testId: string; sourceChargeId: string | undefined };

/** Its result is the charge `sourceChargeId`, or else the middle one of those that it suggests. */
export const TestHistoryRow = ({ testId, sourceChargeId }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useLoadTestRecords(testId);
  if (!records) return null;

  const { test, charges } = records;
  const isRecorded = test.status === "recorded";
  const suggestedCharges = isRecorded ? listSuggestedCharges(records) : [];
  const charge =
    charges.find(({ id }) => id === sourceChargeId) ??
    suggestedCharges.at(Math.floor(suggestedCharges.length / 2));

  return (
    <HistoryRow
      icon={FlaskConical}
      title={t(`loadDevelopment.types.${test.type}`)}
      detail={joinSummary([
        formatTestDay(test),
        test.powder,
        isRecorded ? formatChargeSummary(charges) : t(`loadDevelopment.statuses.${test.status}`),
      ])}
      result={charge && formatChargeName(charge)}
      onPress={() => navigation.navigate("LoadTestDetail", { testId })}
    />
  );
};
