import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { excludeSuspectReadings, type ReadingsUpdater } from "../../../analytics";
import { Button, Notice } from "../../../components";

type Props = { count: number; onUpdate: ReadingsUpdater };

export const SuspectReadingsNotice = ({ count, onUpdate }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="gap-2">
      <Notice tone="wind" message={t("chronograph.suspects.message", { count })} />
      <View className="flex-row gap-2">
        <Button
          className="shrink grow"
          variant="subtle"
          label={t("chronograph.suspects.drop", { count })}
          onPress={() => onUpdate((readings) => excludeSuspectReadings(readings, "dropped"))}
        />
        <Button
          className="shrink grow"
          variant="subtle"
          label={t("chronograph.suspects.markMissed")}
          onPress={() => onUpdate((readings) => excludeSuspectReadings(readings, "missed"))}
        />
      </View>
    </View>
  );
};
