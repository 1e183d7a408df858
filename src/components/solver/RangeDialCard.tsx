import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatQuantity } from "../../units";
import { DialCard } from "../ruler-dial/DialCard";
import { DistanceDial } from "./DistanceDial";

export const RangeDialCard = (props: ComponentProps<typeof DistanceDial>): ReactElement => {
  const { t } = useTranslation();

  return (
    <DialCard label={t("solver.range")} valueText={formatQuantity(props.distance)}>
      <DistanceDial {...props} />
    </DialCard>
  );
};
