import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Notice, Text } from "../../../components";

type Props = { messages: readonly string[] };

export const NoSolutionCard = ({ messages }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card tone="danger" className="min-h-[226px] grow justify-center gap-2">
      <Text variant="title" tone="danger">
        {t("solver.noSolution")}
      </Text>
      {messages.map((message, index) => (
        <Notice key={index} tone="danger" message={message} />
      ))}
    </Card>
  );
};
