import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Readout, Text } from "../../../components";
import { useIsExportOverdue, usePreference } from "../../../hooks";
import { formatDay, formatDayAndTime } from "../../../units";

const calculateAgeDays = (timestamp: string): number =>
  Math.max(0, differenceInCalendarDays(new Date(), timestamp));

export const LastExportCard = (): ReactElement => {
  const { t } = useTranslation();
  const lastExportAt = usePreference("lastExportAt");
  const unexportedSince = usePreference("unexportedSince");
  const isOverdue = useIsExportOverdue();
  const isUpToDate = lastExportAt !== undefined && !isOverdue;
  const tone = isUpToDate ? "accent" : "wind";

  return (
    <Card tone={tone} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon icon={isUpToDate ? DatabaseBackup : ShieldAlert} tone={tone} size={44} />
        <View className="flex-1">
          <Readout
            label={t("backup.lastExport.label")}
            value={
              lastExportAt
                ? t("backup.lastExport.age", { count: calculateAgeDays(lastExportAt) })
                : t("backup.lastExport.never")
            }
            tone={tone}
          />
          {lastExportAt !== undefined && (
            <Text variant="caption">{formatDayAndTime(lastExportAt)}</Text>
          )}
        </View>
      </View>
      <Text tone="muted">
        {isOverdue && unexportedSince
          ? t("backup.lastExport.overdueAdvice", { date: formatDay(unexportedSince) })
          : t("backup.lastExport.advice")}
      </Text>
    </Card>
  );
};
