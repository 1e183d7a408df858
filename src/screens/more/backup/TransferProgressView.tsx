import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Screen, Text } from "../../../components";
import { useKeepScreenAwake } from "../../../hooks";
import type { TransferProgress } from "./useTransfer";

const SEGMENT_COUNT = 20;

type Props = TransferProgress & { onCancel: () => void };

export const TransferProgressView = ({ step, percent, onCancel }: Props): ReactElement => {
  const { t } = useTranslation();
  const filledCount = Math.floor((percent * SEGMENT_COUNT) / 100);
  useKeepScreenAwake();

  return (
    <Screen
      title={t("backup.title")}
      helpArticleId="backup"
      footer={<Button className="flex-1" label={t("common.cancel")} onPress={onCancel} />}
    >
      <View className="grow justify-center gap-4">
        <View
          accessible
          role="progressbar"
          aria-label={t(`backup.progress.${step}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="gap-2"
        >
          <Text variant="heading" className="text-center">
            {t(`backup.progress.${step}`)}
          </Text>
          <Text variant="readout" tone="accent" className="text-center">
            {t("backup.progress.percent", { percent })}
          </Text>
          <View className="h-9 flex-row gap-0.5 border-2 border-accent bg-surface p-1">
            {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
              <View
                key={index}
                className={`flex-1 ${index < filledCount ? "bg-accent" : "bg-accent/10"}`}
              />
            ))}
          </View>
        </View>
        <Text tone="muted" className="text-center">
          {t("backup.progress.advice")}
        </Text>
      </View>
    </Screen>
  );
};
