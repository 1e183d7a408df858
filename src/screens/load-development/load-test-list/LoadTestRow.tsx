import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listCharges } from "../../../analytics";
import { ListRow } from "../../../components";
import { useAppNavigation, useRecord, useRecords } from "../../../hooks";
import { formatChargeSummary, formatTestDay } from "../../../services/reports";
import { formatQuantity, joinSummary } from "../../../units";
import { describeProgress } from "../shared/describeProgress";
import { RecordingProgress } from "../shared/RecordingProgress";
import { TestStatusBadge } from "../shared/TestStatusBadge";

/** Without `onPress`, the row opens the test. */
type Props = { testId: string; onPress?: () => void };

export const LoadTestRow = ({ testId, onPress }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const test = useRecord("loadTests", testId);
  const load = useRecord("loads", test?.loadId);
  const rifle = useRecord("rifles", load?.rifleId);
  const storedCharges = useRecords("chargeResults");
  if (!test || !load || !rifle) return null;

  const charges = listCharges(test, storedCharges);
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
