import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { bindUnits, formatQuantity } from "../../units";
import type { PlausibilityQuestion } from "../../validation";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { Notice } from "../notice/Notice";

type Props = { question: PlausibilityQuestion; onCorrect: () => void; onConfirm: () => void };

const formatValue = (value: PlausibilityQuestion["likelyValue"]): string =>
  typeof value === "string" ? value : bindUnits(formatQuantity(value));

export const QuestionCard = ({ question, onCorrect, onConfirm }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card tone="wind" className="gap-2">
      <Notice tone="wind" message={question.message} />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          label={t("rifles.questions.correct", { value: formatValue(question.likelyValue) })}
          onPress={onCorrect}
        />
        <Button
          className="flex-1"
          variant="subtle"
          label={t("rifles.questions.confirm", { value: formatValue(question.enteredValue) })}
          onPress={onConfirm}
        />
      </View>
    </Card>
  );
};
