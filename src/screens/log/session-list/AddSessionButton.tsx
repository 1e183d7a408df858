import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PrimaryAction } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import type { SessionFilter } from "../../../types";

/** The new session starts with the rifle and the venue of `filter`. */
type Props = { filter: SessionFilter };

export const AddSessionButton = ({ filter }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <PrimaryAction
      icon={Plus}
      label={t("log.sessions.add")}
      onPress={() => navigation.navigate("SessionEditor", filter)}
    />
  );
};
