import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatQuantity, type Quantity } from "../../units";
import { Notice } from "../notice/Notice";

/** `maximum` is in the unit of `target`. */
type Props = { target: Quantity; maximum: number };

export const TargetPastRangeNotice = ({ target, maximum }: Props): ReactElement | null => {
  const { t } = useTranslation();
  if (Number(target.text) <= maximum) return null;

  return (
    <Notice
      tone="wind"
      message={t("solver.table.targetPastRange", { distance: formatQuantity(target) })}
    />
  );
};
