import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, SectionHeader, Text } from "../../../components";

type Props = {
  /** `undefined` while the fields of the series are incomplete. */
  values: readonly { text: string; exceedsLimit?: boolean }[] | undefined;
  shotCount: number | undefined;
  emptyMessage: string;
};

/** The charges or seating depths to load, and their round count. */
export const SeriesPreview = ({ values, shotCount, emptyMessage }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader
        title={t("loadDevelopment.planner.preview")}
        detail={
          values && shotCount
            ? t("loadDevelopment.roundCount", { count: values.length * shotCount })
            : undefined
        }
      />
      {values ? (
        <View className="flex-row flex-wrap gap-1.5">
          {values.map(({ text, exceedsLimit }, index) => (
            <View
              key={index}
              className={`border-2 bg-surface px-2 py-1 ${exceedsLimit ? "border-dashed border-danger" : "border-border"}`}
            >
              <Text variant="strong" tone={exceedsLimit ? "danger" : "text"}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <Notice message={emptyMessage} />
      )}
    </>
  );
};
