import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useAppTheme, useDatabaseValue } from "../../hooks";
import { areCollectionsPreloaded } from "../../services/storage";
import { DeferredContent } from "../deferred-content/DeferredContent";

type Props = { children: ReactNode };

/** Until the log is preloaded, shows the rest of the screen and a spinner before `children` read it. */
export const DeferredLogContent = ({ children }: Props): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isPreloaded = useDatabaseValue(areCollectionsPreloaded);

  const spinner = (
    <View className="grow items-center justify-center py-6">
      <ActivityIndicator color={colors.accent} aria-label={t("log.loading")} />
    </View>
  );

  return (
    <DeferredContent isDeferred={!isPreloaded} fallback={spinner}>
      {children}
    </DeferredContent>
  );
};
