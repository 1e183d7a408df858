import type { ReactElement } from "react";

import { useWriteOperation } from "../../hooks";
import { saveRecord } from "../../services/storage";
import {
  addConfirmation,
  listLoadQuestions,
  listRifleQuestions,
  type Profile,
} from "../../validation";
import { QuestionCard } from "./QuestionCard";

type Props = { profile: Profile };

/** Asks the first open plausibility question of a stored rifle or load, and stores the answer. */
export const ProfileQuestionCard = ({ profile: { rifle, load } }: Props): ReactElement | null => {
  const runWrite = useWriteOperation();
  const rifleQuestion = listRifleQuestions(rifle).at(0);
  const question = rifleQuestion ?? listLoadQuestions(load).at(0);
  if (!question) return null;

  const collection = rifleQuestion ? "rifles" : "loads";
  const record = rifleQuestion ? rifle : load;
  const saveChanges = (changes: object): boolean =>
    runWrite((database) => saveRecord(database, collection, { ...record, ...changes }));

  return (
    <QuestionCard
      question={question}
      onCorrect={() => saveChanges({ [question.field]: question.likelyValue })}
      onConfirm={() =>
        saveChanges({ confirmations: addConfirmation(record.confirmations, question) })
      }
    />
  );
};
