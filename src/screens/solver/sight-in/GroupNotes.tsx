import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, Text } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import type { SightInForm } from "../../../validation";
import { describeExpectedImpact, describeMargin, describeVerdict } from "./describeSightIn";
import type { SightInResult, SightInTarget } from "./sightInProps";

type Props = { mode: SightInForm["mode"]; target: SightInTarget; result?: SightInResult };

export const GroupNotes = ({ mode, target, result }: Props): ReactElement => {
  const { t } = useTranslation();
  const unit = useDisplayUnits().length;
  const sentences = [
    describeExpectedImpact(target, unit),
    result ? describeMargin(result) : t(`solver.sightIn.prompts.${mode}`),
  ];

  return (
    <>
      {result && (
        <Text variant="strongCaption" aria-live="polite">
          {describeVerdict(result.corrections)}
        </Text>
      )}
      <Notice message={sentences.filter(Boolean).join(" ")} />
    </>
  );
};
