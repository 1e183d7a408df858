import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyView } from "../components";

/** Resetting the boundary mounts the navigator again, at Solver home. */
export const CrashView = ({ resetErrorBoundary }: FallbackProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="flex-1 px-4">
      <EmptyView
        icon={TriangleAlert}
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.crash.action"), onPress: resetErrorBoundary }}
      />
    </View>
  );
};
