import type { HelpArticleId } from "../../i18n";

export type MoreRoutes = {
  MoreMenu: undefined;
  Settings: undefined;
  Guidance: undefined;
  /** `matchedTerms` are the lower-case words to highlight. */
  HelpArticle: { articleId: HelpArticleId; matchedTerms?: string[] };
  Support: undefined;
  About: undefined;
  Backup: undefined;
};
