import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TableRange } from "../../validation";
import { NumberField, type NumberFieldProps } from "../fields/NumberField";
import { FieldPair } from "./FieldPair";

type Props = Record<keyof TableRange, Omit<NumberFieldProps, "label">>;

/** Its props come from `useTableRangeFields`. */
export const TableRangeFields = ({ step, maximum }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <FieldPair>
      <NumberField label={t("solver.table.step")} {...step} />
      <NumberField label={t("solver.table.maximum")} {...maximum} />
    </FieldPair>
  );
};
