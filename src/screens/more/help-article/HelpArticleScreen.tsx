import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Screen, SectionHeader, Text } from "../../../components";
import { getHelpArticle } from "../../../i18n";
import type { ScreenProps } from "../../../types";

export const HelpArticleScreen = ({ route }: ScreenProps<"HelpArticle">): ReactElement => {
  const { t } = useTranslation();
  const { title, summary, sections } = getHelpArticle(route.params.articleId);

  return (
    <Screen title={t("common.help")} helpArticleId={null}>
      <Card tone="accent" className="gap-1">
        <Text role="heading" variant="value" tone="accent">
          {title}
        </Text>
        <Text tone="muted">{summary}</Text>
      </Card>
      {sections.map(({ heading, body }) => (
        <Fragment key={heading}>
          <SectionHeader title={heading} />
          <Text>{body}</Text>
        </Fragment>
      ))}
    </Screen>
  );
};
