import type { HelpArticle } from "../../helpArticle";

export const backupArticles = {} satisfies Record<string, HelpArticle>;
