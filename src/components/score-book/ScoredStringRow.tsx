import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks";
import { describeCourse, describeFace, formatStringTotal } from "../../services/reports/score-book";
import { joinSummary } from "../../units";
import type { ScoredString } from "../../validation";
import { ListRow } from "../list-row/ListRow";
import { Text } from "../text/Text";

type Props = {
  string: ScoredString;
  day?: string;
  variant?: "box" | "hairline";
  /** Replaces pushing the screen of the string. */
  onOpen?: (stringId: string) => void;
};

export const ScoredStringRow = ({
  string,
  day,
  variant = "hairline",
  onOpen,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = describeCourse(string);
  const total = formatStringTotal(string);
  const detail = joinSummary([
    !string.isFinished && t("log.scoreBook.unfinished"),
    day,
    string.name ?? describeFace(string),
  ]);

  return (
    <ListRow
      variant={variant}
      title={title}
      detail={detail}
      badge={
        <Text variant="strong" tone={string.isFinished ? "accent" : "wind"}>
          {total}
        </Text>
      }
      accessibilityLabel={joinSummary([title, total, detail])}
      onPress={() =>
        onOpen ? onOpen(string.id) : navigation.push("ScoredString", { stringId: string.id })
      }
    />
  );
};
