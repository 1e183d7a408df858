import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard, Text } from "../../components";
import { isolateDirection } from "../../units";
import type { Load } from "../../validation";

type Props = NonNullable<Load["importSource"]> & { children?: ReactNode };

export const ImportSourceCard = ({ rifleName, hasRecipe, children }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <MessageCard
      isWarning
      icon={TriangleAlert}
      title={t("rifles.file.source.title")}
      message={t("rifles.file.source.zero", { rifle: isolateDirection(rifleName) })}
    >
      {hasRecipe && <Text tone="muted">{t("rifles.file.source.recipe")}</Text>}
      {children}
    </MessageCard>
  );
};
