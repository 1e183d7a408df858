import FunnelX from "lucide-react-native/icons/funnel-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyView, FieldRow, SelectField, SessionTotals } from "../../../components";
import { useNameOptions } from "../../../hooks";
import type { SessionFilter } from "../../../types";
import type { ShootingSession } from "../../../validation";
import { SessionFileButtons } from "./SessionFileButtons";

type Props = {
  /** The sessions that match `filter`. */
  sessions: readonly ShootingSession[];
  filter: SessionFilter;
  setFilter: (filter: SessionFilter) => void;
};

export const SessionListHeader = ({ sessions, filter, setFilter }: Props): ReactElement => {
  const { t } = useTranslation();
  const options = {
    rifleId: useNameOptions("rifles", t("log.sessions.filters.rifleId.all")),
    venueId: useNameOptions("venues", t("log.sessions.filters.venueId.all")),
  };

  return (
    <View className="gap-3">
      <FieldRow>
        {(["rifleId", "venueId"] as const).map((name) => (
          <SelectField
            key={name}
            label={t(`log.sessions.filters.${name}.label`)}
            isLabelHidden
            options={options[name]}
            value={filter[name] ?? ""}
            onChange={(id) => setFilter({ ...filter, [name]: id || undefined })}
          />
        ))}
      </FieldRow>
      {sessions.length === 0 ? (
        <EmptyView
          icon={FunnelX}
          title={t("log.sessions.noMatch.title")}
          message={t("log.sessions.noMatch.message")}
          action={{
            variant: "secondary",
            label: t("log.sessions.noMatch.action"),
            onPress: () => setFilter({}),
          }}
        />
      ) : (
        <>
          {Object.values(filter).some(Boolean) && <SessionTotals sessions={sessions} />}
          <SessionFileButtons sessions={sessions} />
        </>
      )}
    </View>
  );
};
