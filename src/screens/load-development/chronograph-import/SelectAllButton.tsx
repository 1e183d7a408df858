import { range } from "d3-array";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components";

type Props = {
  itemCount: number;
  selectedCount: number;
  onChange: (selectedIndexes: number[]) => void;
  className?: string;
};

/** Selects every item or, if all are selected, none. */
export const SelectAllButton = ({
  itemCount,
  selectedCount,
  onChange,
  className,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const areAllSelected = selectedCount === itemCount;

  return (
    <Button
      variant="subtle"
      className={className}
      label={t(areAllSelected ? "chronograph.selectNone" : "chronograph.selectAll")}
      onPress={() => onChange(areAllSelected ? [] : range(itemCount))}
    />
  );
};
