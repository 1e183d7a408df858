import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  DeletedRecordScreen,
  DeleteRecordButton,
  NotesSection,
  PrimaryAction,
  ScoreHistory,
  Screen,
  SessionHistory,
} from "../../../components";
import { useAppNavigation, useRecord } from "../../../hooks";
import type { ScreenProps } from "../../../types";
import { VenueCard } from "./VenueCard";
import { VenueStages } from "./VenueStages";

export const VenueDetailScreen = ({ route }: ScreenProps<"VenueDetail">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { venueId } = route.params;
  const venue = useRecord("venues", venueId);
  const headerProps = { title: t("log.fields.venue"), helpArticleId: "venueDetail" } as const;
  if (!venue) return <DeletedRecordScreen {...headerProps} />;

  return (
    <Screen
      {...headerProps}
      footer={
        <>
          <Button
            className="flex-1"
            icon={Plus}
            label={t("log.venueDetail.addSession")}
            accessibilityLabel={t("log.venueDetail.addSessionLabel")}
            onPress={() => navigation.navigate("SessionEditor", { venueId })}
          />
          <PrimaryAction
            icon={Pencil}
            label={t("log.venueDetail.edit")}
            accessibilityLabel={t("log.venues.edit")}
            onPress={() => navigation.navigate("VenueEditor", { venueId })}
          />
        </>
      }
    >
      <VenueCard venue={venue} />
      <NotesSection notes={venue.notes} />
      <VenueStages venueId={venueId} />
      <SessionHistory filter={{ venueId }} emptyMessage={t("log.history.noVenueSessions")} />
      <ScoreHistory filter={{ venueId }} />
      <DeleteRecordButton
        collection="venues"
        id={venueId}
        label={t("log.venueDetail.delete")}
        question={t("log.venueDetail.deleteQuestion")}
        describeScope={() => t("log.venueDetail.deleteMessage", { venue: venue.name })}
      />
    </Screen>
  );
};
