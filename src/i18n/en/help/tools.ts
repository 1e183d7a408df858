import type { HelpArticle } from "../../helpArticle";

export const toolsArticles = {} satisfies Record<string, HelpArticle>;
