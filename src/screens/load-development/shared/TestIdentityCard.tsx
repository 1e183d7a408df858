import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LoadTestRecords } from "../../../analytics";
import { ListRow } from "../../../components";
import { useAppNavigation, useRecord } from "../../../hooks";
import { formatTestDay } from "../../../services/reports";
import { formatQuantity, joinSummary } from "../../../units";
import { getFixedCharge } from "../../../validation";
import { RecordingProgress } from "./RecordingProgress";
import { TestStatusBadge } from "./TestStatusBadge";

/** Opens the tested load. */
export const TestIdentityCard = ({
  test,
  charges,
  limits,
  load,
  rifle,
}: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ladder = useRecord("loadTests", test.sourceLadderId);
  const fixedCharge = getFixedCharge(test);

  return (
    <ListRow
      title={rifle.name}
      subtitle={load.name}
      detail={joinSummary([
        test.powder,
        fixedCharge && formatQuantity(fixedCharge),
        limits.maximum &&
          t("loadDevelopment.overview.maximum", { charge: formatQuantity(limits.maximum.weight) }),
        test.startedAt && formatTestDay(test),
        ladder && t("loadDevelopment.overview.fromLadder", { day: formatTestDay(ladder) }),
      ])}
      badge={<TestStatusBadge status={test.status} />}
      onPress={() => navigation.navigate("LoadDetail", { loadId: load.id })}
    >
      {test.status === "recording" && <RecordingProgress charges={charges} />}
    </ListRow>
  );
};
