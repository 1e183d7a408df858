import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findBestSessionGroup, getLocalDateTime, getSessionGroupAngle } from "../../../analytics";
import { useAppNavigation } from "../../../hooks";
import { formatDay, formatQuantity, joinSummary } from "../../../units";
import type { ShootingSession } from "../../../validation";
import { HistoryRow } from "./HistoryRow";

type Props = { session: ShootingSession };

/** Its result is the best group. */
export const SessionHistoryRow = ({ session }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bestGroup = findBestSessionGroup([session])?.group;

  return (
    <HistoryRow
      icon={NotebookPen}
      title={t("log.sessionDetail.title")}
      detail={joinSummary([
        formatDay(getLocalDateTime(session)),
        t("log.roundCount", { count: session.roundCount }),
      ])}
      result={bestGroup && formatQuantity(getSessionGroupAngle(bestGroup, "MOA"))}
      onPress={() => navigation.navigate("SessionDetail", { sessionId: session.id })}
    />
  );
};
