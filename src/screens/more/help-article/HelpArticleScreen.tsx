import { type ComponentType, Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, KeyValueRow, Screen, SectionHeader, Text } from "../../../components";
import { getHelpArticle, type HelpArticleId } from "../../../i18n";
import type { ScreenProps } from "../../../types";
import { HighlightedText } from "../guidance/HighlightedText";
import { ArticleLinks } from "./ArticleLinks";
import { DragModelFigure } from "./figures/DragModelFigure";
import { LadderFigure } from "./figures/LadderFigure";
import { OcwFigure } from "./figures/OcwFigure";

const FIGURES: Partial<Record<HelpArticleId, ComponentType>> = {
  dragModelGuide: DragModelFigure,
  ladderGuide: LadderFigure,
  ocwGuide: OcwFigure,
};

export const HelpArticleScreen = ({ route }: ScreenProps<"HelpArticle">): ReactElement => {
  const { t } = useTranslation();
  const { articleId, matchedTerms } = route.params;
  const { title, summary, sections } = getHelpArticle(articleId);
  const Figure = FIGURES[articleId];

  return (
    <Screen title={t("common.help")} helpArticleId={null}>
      <Card tone="accent" className="gap-1">
        <Text role="heading" variant="subtitle" tone="accent">
          {title}
        </Text>
        <HighlightedText tone="muted" text={summary} terms={matchedTerms} />
      </Card>
      {Figure && <Figure />}
      {sections.map(({ heading, body, rows }) => (
        <Fragment key={heading}>
          <SectionHeader title={heading} />
          <HighlightedText text={body} terms={matchedTerms} />
          {rows && (
            <View className="border-t border-border/50">
              {rows.map((row) => (
                <KeyValueRow key={row.label} {...row} />
              ))}
            </View>
          )}
        </Fragment>
      ))}
      <ArticleLinks articleId={articleId} />
    </Screen>
  );
};
