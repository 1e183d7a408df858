import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components";
import type { ScreenProps } from "../../../types";
import { AddSessionButton } from "./AddSessionButton";
import { SessionList } from "./SessionList";

/** The session list, opened from a rifle or a venue with that filter set. */
export const SessionListScreen = ({ route }: ScreenProps<"SessionList">): ReactElement => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params);

  return (
    <Screen
      title={t("log.sections.sessions")}
      helpArticleId="sessionHistory"
      isScrollable={false}
      footer={<AddSessionButton filter={filter} />}
    >
      <SessionList filter={filter} setFilter={setFilter} />
    </Screen>
  );
};
