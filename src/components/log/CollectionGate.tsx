import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useAppTheme, useDatabase } from "../../hooks";
import type { CollectionName } from "../../services/storage";

type Props = { collection: CollectionName; children: ReactNode };

/** While `collection` is unread, shows the rest of the screen before `children` read it. */
export const CollectionGate = ({ collection, children }: Props): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { store } = useDatabase();
  const [wasReadAtMount] = useState(() => store.getState().collections.has(collection));
  if (useDeferredValue(true, wasReadAtMount)) return children;

  return (
    <View className="grow items-center justify-center py-6">
      <ActivityIndicator color={colors.accent} aria-label={t("log.loading")} />
    </View>
  );
};
