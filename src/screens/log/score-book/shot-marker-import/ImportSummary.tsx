import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, Readout, ReadoutRow } from "../../../../components";
import type { ShotMarkerString } from "../../../../services/shot-marker";

type Props = { sources: readonly ShotMarkerString[] };

export const ImportSummary = ({ sources }: Props): ReactElement => {
  const { t } = useTranslation();
  const shots = sources.flatMap((source) => source.shots);
  const sighterCount = shots.filter(({ isSighter }) => isSighter).length;

  return (
    <Card tone="accent">
      <ReadoutRow>
        <Readout
          label={t("log.shotMarker.details.strings")}
          value={String(sources.length)}
          tone="accent"
        />
        <Readout label={t("log.scoreBook.editor.sighters")} value={String(sighterCount)} />
        <Readout
          label={t("log.scoreBook.editor.countingShots")}
          value={String(shots.length - sighterCount)}
        />
      </ReadoutRow>
    </Card>
  );
};
