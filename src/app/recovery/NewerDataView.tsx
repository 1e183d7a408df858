import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyView, Notice } from "../../components";

export const NewerDataView = (): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerClassName="grow px-4 pb-4">
        <EmptyView
          icon={CircleArrowUp}
          title={t("backup.newerData.title")}
          message={t("backup.newerData.message")}
        />
        <Notice tone="wind" message={t("backup.newerData.warning")} />
      </ScrollView>
    </View>
  );
};
