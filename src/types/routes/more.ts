import type { HelpArticleId } from "../../i18n";

export type MoreRoutes = {
  MoreMenu: undefined;
  Settings: undefined;
  HelpArticle: { articleId: HelpArticleId };
};
