import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../card/Card";
import { Notice } from "../notice/Notice";
import { Text } from "../text/Text";

type Props = { messages: readonly string[] };

/** As tall as `SolutionCard`, so that the field being typed in does not move. */
export const NoSolutionCard = ({ messages }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card tone="danger" className="min-h-[226px] justify-center gap-2">
      <Text variant="title" tone="danger">
        {t("solver.noSolution")}
      </Text>
      {messages.map((message, index) => (
        <Notice key={index} tone="danger" message={message} />
      ))}
    </Card>
  );
};
