import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import DatabaseBackup from "lucide-react-native/icons/database-backup";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Icon, Readout, Text } from "../../../components";
import { usePreference } from "../../../hooks";
import { formatDayAndTime } from "../../../units";

const MAXIMUM_RECENT_AGE_DAYS = 30;

const calculateAgeDays = (timestamp: string): number =>
  Math.max(0, differenceInCalendarDays(new Date(), timestamp));

export const LastExportCard = (): ReactElement => {
  const { t } = useTranslation();
  const lastExportAt = usePreference("lastExportAt");
  const ageDays = lastExportAt ? calculateAgeDays(lastExportAt) : Infinity;
  const isRecent = ageDays <= MAXIMUM_RECENT_AGE_DAYS;
  const tone = isRecent ? "accent" : "wind";

  return (
    <Card tone={tone} className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon icon={isRecent ? DatabaseBackup : ShieldAlert} tone={tone} size={44} />
        <View className="flex-1">
          <Readout
            label={t("backup.lastExport.label")}
            value={
              lastExportAt
                ? t("backup.lastExport.age", { count: ageDays })
                : t("backup.lastExport.never")
            }
            tone={tone}
          />
          {lastExportAt !== undefined && (
            <Text variant="caption">{formatDayAndTime(lastExportAt)}</Text>
          )}
        </View>
      </View>
      <Text tone="muted">{t("backup.lastExport.advice")}</Text>
    </Card>
  );
};
