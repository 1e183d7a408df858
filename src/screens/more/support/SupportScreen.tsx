import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen, SectionHeader, Text } from "../../../components";
import { getHelpArticle } from "../../../i18n";
import { FEEDBACK_RECIPIENT } from "../appConfig";
import { FaqItem } from "./FaqItem";
import { FeedbackButton } from "./FeedbackButton";

export const SupportScreen = (): ReactElement => {
  const { t } = useTranslation();
  const faq = getHelpArticle("faq");

  return (
    <Screen title={t("more.support.title")} helpArticleId="support" footer={<FeedbackButton />}>
      <View>
        <SectionHeader title={faq.title} />
        {faq.sections.map(({ heading, body }) => (
          <FaqItem key={heading} question={heading} answer={body} />
        ))}
      </View>
      <SectionHeader title={t("more.support.feedback")} />
      <Text tone="muted">{t("more.support.feedbackMessage")}</Text>
      {FEEDBACK_RECIPIENT !== "" && (
        <Text variant="strong" tone="accent" selectable>
          {FEEDBACK_RECIPIENT}
        </Text>
      )}
    </Screen>
  );
};
