import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  findBestSessionGroup,
  getLocalDateTime,
  getSessionGroupAngle,
  sumRounds,
} from "../../analytics";
import { formatDay, formatQuantity, NO_VALUE } from "../../units";
import type { ShootingSession } from "../../validation";
import { Card } from "../card/Card";
import { Readout, ReadoutRow } from "../readout/Readout";
import { Text } from "../text/Text";

type Props = { sessions: readonly ShootingSession[] };

export const SessionTotals = ({ sessions }: Props): ReactElement => {
  const { t } = useTranslation();
  const best = findBestSessionGroup(sessions);
  const bestAngle = best && getSessionGroupAngle(best.group, "MOA");

  return (
    <Card className="gap-1">
      <ReadoutRow>
        <Readout
          label={t("log.fields.rounds")}
          value={t("log.number", { value: sumRounds(sessions) })}
        />
        <Readout
          label={t("log.sections.sessions")}
          value={t("log.number", { value: sessions.length })}
        />
        <Readout
          label={t("log.fields.bestGroup")}
          tone="accent"
          value={bestAngle?.text ?? NO_VALUE}
          unit={bestAngle?.unit}
        />
      </ReadoutRow>
      {best && (
        <Text variant="caption" tone="muted">
          {t("log.history.bestGroup", {
            size: formatQuantity(best.group.size),
            shotCount: best.group.shotCount,
            distance: formatQuantity(best.group.distance),
            day: formatDay(getLocalDateTime(best.session)),
          })}
        </Text>
      )}
    </Card>
  );
};
