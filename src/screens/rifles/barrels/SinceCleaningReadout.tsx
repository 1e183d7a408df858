import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Readout } from "../../../components";
import { NO_VALUE } from "../../../units";

type Props = { roundCount: number | undefined };

export const SinceCleaningReadout = ({ roundCount }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <Readout
      label={t("barrels.sinceCleaning")}
      value={roundCount === undefined ? NO_VALUE : t("log.number", { value: roundCount })}
    />
  );
};
