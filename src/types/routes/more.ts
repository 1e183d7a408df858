import type { HelpArticleId } from "../../i18n";
import type { PickedDocument } from "../pickedDocument";

export type MoreRoutes = {
  MoreMenu: undefined;
  Settings: undefined;
  Guidance: undefined;
  /** `matchedTerms` are the lower-case words to highlight. */
  HelpArticle: { articleId: HelpArticleId; matchedTerms?: string[] };
  Support: undefined;
  About: undefined;
  /** With `document`, the screen starts by checking that file for an import. */
  Backup: { document: PickedDocument } | undefined;
  ChronographDestination: { document: PickedDocument };
};
