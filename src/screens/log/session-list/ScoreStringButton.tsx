import Target from "lucide-react-native/icons/target";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components";
import { useAppNavigation, useIsCompactLayout } from "../../../hooks";
import type { SessionFilter } from "../../../types";

/** The string's session starts with the rifle and the venue of `filter`. */
type Props = { filter: SessionFilter };

export const ScoreStringButton = ({ filter }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();

  return (
    <Button
      className={isCompact ? "" : "min-w-[36%]"}
      icon={isCompact ? undefined : Target}
      label={t("log.scoreBook.score")}
      accessibilityLabel={t("log.scoreBook.start")}
      onPress={() => navigation.navigate("NewScoredString", filter)}
    />
  );
};
