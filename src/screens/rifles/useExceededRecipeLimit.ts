import { findExceededRecipeLimit, type RecipeDraft } from "../../analytics";
import type { ExceededLimit } from "../../validation";
import { useLoadTestHistory } from "../load-development/shared/useLoadTestHistory";

export const useExceededRecipeLimit = (draft: RecipeDraft): ExceededLimit | undefined =>
  findExceededRecipeLimit(draft, useLoadTestHistory());
