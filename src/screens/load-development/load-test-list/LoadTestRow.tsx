import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { formatChargeSummary, formatTestDay } from "../../../services/reports";
import { formatQuantity, joinSummary } from "../../../units";
import { describeProgress } from "../shared/describeProgress";
import { RecordingProgress } from "../shared/RecordingProgress";
import { TestStatusBadge } from "../shared/TestStatusBadge";
import { useLoadTestRecords } from "../shared/useLoadTestRecords";

/** Without `onPress`, the row opens the test. */
type Props = { testId: string; onPress?: () => void };

export const LoadTestRow = ({ testId, onPress }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useLoadTestRecords(testId);
  if (!records) return null;

  const { test, charges, load, rifle } = records;
  const title = joinSummary([t(`loadDevelopment.types.${test.type}`), test.powder]);
  const subtitle = joinSummary([rifle.name, load.name]);
  const detail = joinSummary([
    formatChargeSummary(charges),
    formatQuantity(test.distance),
    formatTestDay(test),
  ]);
  const status = t(`loadDevelopment.statuses.${test.status}`);
  const progress = test.status === "recording" && describeProgress(charges);

  return (
    <View className="pb-3">
      <ListRow
        title={title}
        subtitle={subtitle}
        detail={detail}
        badge={<TestStatusBadge status={test.status} />}
        accessibilityLabel={[title, status, subtitle, detail, progress].filter(Boolean).join(", ")}
        onPress={onPress ?? (() => navigation.navigate("LoadTestDetail", { testId }))}
      >
        {progress && <RecordingProgress charges={charges} />}
      </ListRow>
    </View>
  );
};
