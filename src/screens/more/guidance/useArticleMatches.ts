import { useEffect } from "react";

import { isBlank } from "../../../validation";
import { type ArticleMatch, createArticleSearch } from "./createArticleSearch";

/** Indexing takes several frames, so it runs after the screen is drawn and before a keystroke. */
const INDEXING_DELAY_MS = 400;

type ArticleSearch = ReturnType<typeof createArticleSearch>;

let cachedSearch: ArticleSearch | undefined;
const getArticleSearch = (): ArticleSearch => (cachedSearch ??= createArticleSearch());

/** `undefined` for a blank `query`. */
export const useArticleMatches = (query: string): ArticleMatch[] | undefined => {
  useEffect(() => {
    const timer = setTimeout(getArticleSearch, INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isBlank(query) ? undefined : getArticleSearch()(query);
};
