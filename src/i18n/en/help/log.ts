import type { HelpArticle } from "../../helpArticle";

export const logArticles = {} satisfies Record<string, HelpArticle>;
