import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LoadTestRecords } from "../../../analytics";
import { Card, Text } from "../../../components";
import { useRecord } from "../../../hooks";
import { formatTestDay } from "../../../services/reports";
import { formatQuantity, joinSummary } from "../../../units";
import { getFixedCharge } from "../../../validation";
import { RecordingProgress } from "./RecordingProgress";
import { TestStatusBadge } from "./TestStatusBadge";

export const TestIdentityCard = ({
  test,
  charges,
  limits,
  load,
  rifle,
}: LoadTestRecords): ReactElement => {
  const { t } = useTranslation();
  const ladder = useRecord("loadTests", test.sourceLadderId);
  const fixedCharge = getFixedCharge(test);

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="strong" className="shrink">
          {rifle.name}
        </Text>
        <TestStatusBadge status={test.status} />
      </View>
      <Text variant="caption" tone="muted">
        {joinSummary([
          load.name,
          test.powder,
          fixedCharge && formatQuantity(fixedCharge),
          limits.maximum &&
            t("loadDevelopment.overview.maximum", {
              charge: formatQuantity(limits.maximum.weight),
            }),
          test.startedAt && formatTestDay(test),
          ladder && t("loadDevelopment.overview.fromLadder", { day: formatTestDay(ladder) }),
        ])}
      </Text>
      {test.status === "recording" && <RecordingProgress charges={charges} />}
    </Card>
  );
};
