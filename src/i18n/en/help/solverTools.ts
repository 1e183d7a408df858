import type { HelpArticle } from "../../helpArticle";

export const solverToolsArticles = {} satisfies Record<string, HelpArticle>;
