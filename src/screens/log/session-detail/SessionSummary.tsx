import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findBestSessionGroup, getLocalDateTime, getSessionGroupAngle } from "../../../analytics";
import {
  Card,
  describeDistances,
  KeyValueRow,
  Readout,
  ReadoutRow,
  Text,
} from "../../../components";
import { useRecord } from "../../../hooks";
import { formatDay, NO_VALUE } from "../../../units";
import type { ShootingSession } from "../../../validation";

type Props = { session: ShootingSession };

export const SessionSummary = ({ session }: Props): ReactElement => {
  const { t } = useTranslation();
  const venue = useRecord("venues", session.venueId);
  const rifle = useRecord("rifles", session.rifleId);
  const load = useRecord("loads", session.loadId);
  const localDateTime = getLocalDateTime(session);
  const distances = describeDistances(session);
  const bestGroup = findBestSessionGroup([session])?.group;
  const bestAngle = bestGroup && getSessionGroupAngle(bestGroup, "MOA");

  return (
    <View>
      <Card tone="accent" className="gap-3">
        <View>
          <Text variant="value" tone="accent">
            {venue?.name ?? rifle?.name ?? formatDay(localDateTime)}
          </Text>
          <Text variant="caption" tone="muted">
            {format(localDateTime, "EEEE d MMMM yyyy, HH:mm")}
          </Text>
        </View>
        <ReadoutRow>
          <Readout
            label={t("log.fields.rounds")}
            value={t("log.number", { value: session.roundCount })}
          />
          <Readout label={t("log.fields.groups")} value={String(session.groups.length)} />
          <Readout
            label={t("log.fields.bestGroup")}
            tone="accent"
            value={bestAngle?.text ?? NO_VALUE}
            unit={bestAngle?.unit}
          />
        </ReadoutRow>
      </Card>
      {rifle && <KeyValueRow label={t("log.fields.rifle")} value={rifle.name} />}
      {load && <KeyValueRow label={t("log.fields.load")} value={load.name} />}
      {distances !== undefined && (
        <KeyValueRow label={t("log.fields.distances")} value={distances} />
      )}
    </View>
  );
};
