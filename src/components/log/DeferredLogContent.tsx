import { type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useAppTheme } from "../../hooks";

type Props = { children: ReactNode };

/** Shows the rest of the screen, with a spinner, before `children` read and sort the log. */
export const DeferredLogContent = ({ children }: Props): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (useDeferredValue(true, false)) return children;

  return (
    <View className="grow items-center justify-center py-6">
      <ActivityIndicator color={colors.accent} aria-label={t("log.loading")} />
    </View>
  );
};
