import { type ReactElement, type ReactNode, useEffect } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { QuestionCard, Text } from "../../components";
import { addConfirmation, type FieldQuestion } from "../../validation";

// The plausibility questions of the form in the enclosing `FormProvider`. A question appears under
// its field, and moves to the footer once it has blocked a save.

const FormQuestionCard = ({ question }: { question: FieldQuestion }): ReactElement => {
  const { getValues, setValue } = useFormContext();

  const confirmValue = (): void =>
    setValue("confirmations", addConfirmation(getValues("confirmations"), question), {
      shouldDirty: true,
    });

  return (
    <QuestionCard
      question={question}
      onCorrect={() => setValue(question.field, question.likelyValue, { shouldDirty: true })}
      onConfirm={confirmValue}
    />
  );
};

const useBlockedSaveMessage = (): string | undefined =>
  useFormState<{ confirmations: string }>().errors.confirmations?.message;

type Props = { questions: FieldQuestion[] };

export const InlineQuestion = ({ questions: [question] }: Props): ReactElement | null => {
  const isInFooter = useBlockedSaveMessage() !== undefined;
  return question && !isInFooter ? <FormQuestionCard question={question} /> : null;
};

/** `children` are the save buttons. */
export const QuestionFooter = ({
  questions: [question],
  children,
}: Props & { children: ReactNode }): ReactElement => {
  const message = useBlockedSaveMessage();
  const { isSubmitting } = useFormState();

  // The question and the keyboard do not both fit a small phone.
  useEffect(() => {
    if (isSubmitting && question) Keyboard.dismiss();
  }, [isSubmitting, question]);

  return (
    <View className="flex-1 gap-2">
      {question && message !== undefined && (
        <>
          <Text variant="label" tone="wind" role="alert">
            {message}
          </Text>
          <FormQuestionCard question={question} />
        </>
      )}
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
};
