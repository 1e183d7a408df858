import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../text/Text";
import type { Grid } from "./createGrid";

export const GridCaption = ({ grid }: { grid: Grid }): ReactElement => {
  const { t } = useTranslation();

  return (
    <Text variant="caption" tone="muted" className="bg-surface px-1">
      {t("loadDevelopment.canvas.grid", { step: grid.stepText, unit: grid.unit })}
    </Text>
  );
};
