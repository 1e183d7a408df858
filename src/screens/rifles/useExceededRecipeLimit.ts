import { findExceededRecipeLimit, type RecipeDraft } from "../../analytics";
import { useLoadTestHistory } from "../../hooks";
import type { ExceededLimit } from "../../validation";

export const useExceededRecipeLimit = (draft: RecipeDraft): ExceededLimit | undefined =>
  findExceededRecipeLimit(draft, useLoadTestHistory());
