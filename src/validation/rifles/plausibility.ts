import { z } from "zod";

import type { DragModel } from "../../ballistics";
import { i18n } from "../../i18n";
import type { Quantity } from "../../units";

/** A value that is within its range but probably a mistake, and what was probably meant. */
export type PlausibilityQuestion = {
  message: string;
  enteredValue: Quantity | DragModel;
  likelyValue: Quantity | DragModel;
  /** Identifies the questioned input. A confirmation lapses when it changes. */
  fingerprint: string;
};

/** The part of a field's rule that questions a valid value. */
export type PlausibilityRule<Input> = {
  findQuestion: (input: Input) => PlausibilityQuestion | undefined;
};

/** In the order of asking: a weight in the wrong unit also makes a true G7 BC look too high. */
const QUESTIONED_FIELDS = ["sightHeight", "weight", "muzzleVelocity", "dragModel"] as const;
type QuestionedField = (typeof QUESTIONED_FIELDS)[number];

/** `field` is the field of the record or form that takes `likelyValue`. */
export type FieldQuestion = PlausibilityQuestion & { field: QuestionedField };

/** The fingerprint of each questioned value that the user has kept. */
export const confirmationsSchema = z
  .partialRecord(z.enum(QUESTIONED_FIELDS), z.string())
  .optional();

type Confirmations = z.infer<typeof confirmationsSchema>;

export const addConfirmation = (
  confirmations: Confirmations,
  { field, fingerprint }: FieldQuestion,
): Confirmations => ({ ...confirmations, [field]: fingerprint });

export const listOpenQuestions = (
  questions: Partial<Record<QuestionedField, PlausibilityQuestion>>,
  confirmations: Confirmations,
): FieldQuestion[] =>
  QUESTIONED_FIELDS.flatMap((field) => {
    const question = questions[field];
    return question && question.fingerprint !== confirmations?.[field]
      ? [{ ...question, field }]
      : [];
  });

/** A form refinement that fails at the path `confirmations` while a question is open. */
export const createQuestionRefinement =
  <Values>(listQuestions: (values: Values) => FieldQuestion[]) =>
  (values: Values, context: z.RefinementCtx): void => {
    if (listQuestions(values).length === 0) return;
    const message = i18n.t("rifles.questions.unanswered");
    context.addIssue({ code: "custom", path: ["confirmations"], message });
  };
