import memoizeOne from "memoize-one";

import { isBlank } from "../../../validation";
import { type ArticleMatch, createArticleSearch } from "./createArticleSearch";

const getArticleSearch = memoizeOne(createArticleSearch);

/** `undefined` for a blank `query`. The first other query builds the index. */
export const searchArticles = (query: string): ArticleMatch[] | undefined =>
  isBlank(query) ? undefined : getArticleSearch()(query);
