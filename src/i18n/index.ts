import { format } from "d3-format";
import { createInstance, type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

import { articlesByTopic, englishResources } from "./en";
import type { HelpArticle } from "./helpArticle";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof englishResources;
  }
}

export type { HelpArticle };
export type TranslationKey = ParseKeys;
export type HelpArticleId = keyof typeof englishResources.help;
type HelpTopic = keyof typeof articlesByTopic;

/** Components use `useTranslation`; other modules call `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders strings as text. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
});

// The built-in formatter constructs an `Intl.NumberFormat`, which takes longer than a frame.
i18n.services.formatter?.add("number", format(","));

export const HELP_TOPICS = Object.keys(articlesByTopic) as HelpTopic[];

export const listHelpArticleIds = (topic: HelpTopic): HelpArticleId[] =>
  Object.keys(articlesByTopic[topic]) as HelpArticleId[];

export const getHelpArticle = (articleId: HelpArticleId): HelpArticle =>
  i18n.getResource(i18n.language, "help", articleId);
