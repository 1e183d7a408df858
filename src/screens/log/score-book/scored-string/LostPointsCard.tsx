import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { calculateLostPoints } from "../../../../analytics";
import { Card, Readout, ReadoutRow } from "../../../../components";
import type { ScoredString } from "../../../../validation";

type Props = { string: ScoredString };

export const LostPointsCard = ({ string }: Props): ReactElement => {
  const { t } = useTranslation();
  const { windage, elevation, unplotted } = calculateLostPoints(string);

  return (
    <Card tone="accent">
      <ReadoutRow>
        <Readout
          label={t("log.scoreBook.lost.title")}
          value={String(windage + elevation + unplotted)}
        />
        <Readout label={t("log.scoreBook.lost.windage")} value={String(windage)} tone="wind" />
        <Readout
          label={t("log.scoreBook.lost.elevation")}
          value={String(elevation)}
          tone="accent"
        />
        {unplotted > 0 && (
          <Readout label={t("log.scoreBook.lost.unplotted")} value={String(unplotted)} />
        )}
      </ReadoutRow>
    </Card>
  );
};
