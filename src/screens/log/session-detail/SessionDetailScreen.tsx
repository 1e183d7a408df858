import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getLocalDateTime, listMarkedSessionGroups } from "../../../analytics";
import {
  DeletedRecordScreen,
  DeleteRecordButton,
  describeDeletion,
  NotesSection,
  PhotoStrip,
  PrimaryAction,
  Screen,
  SectionHeader,
} from "../../../components";
import { useAppNavigation, useRecord } from "../../../hooks";
import type { ScreenProps } from "../../../types";
import { formatDay } from "../../../units";
import { SessionConditionRows } from "./SessionConditionRows";
import { SessionGroupTable } from "./SessionGroupTable";
import { SessionStrings } from "./SessionStrings";
import { SessionSummary } from "./SessionSummary";

export const SessionDetailScreen = ({ route }: ScreenProps<"SessionDetail">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useRecord("shootingSessions", route.params.sessionId);
  const headerProps = {
    title: t("log.sessionDetail.title"),
    helpArticleId: "sessionDetail",
  } as const;
  if (!session) return <DeletedRecordScreen {...headerProps} />;

  const { id, groups, photoNames } = session;
  const day = formatDay(getLocalDateTime(session));
  return (
    <Screen
      {...headerProps}
      footer={
        <PrimaryAction
          icon={Pencil}
          label={t("log.sessions.edit")}
          onPress={() => navigation.navigate("SessionEditor", { sessionId: id })}
        />
      }
    >
      <SessionSummary session={session} />
      {groups.length > 0 && <SessionGroupTable session={session} />}
      <SessionStrings session={session} />
      <SessionConditionRows conditions={session.conditions} />
      {photoNames.length > 0 && (
        <>
          <SectionHeader title={t("common.photos.title")} />
          <PhotoStrip photoNames={photoNames} markedGroups={listMarkedSessionGroups(groups)} />
        </>
      )}
      <NotesSection notes={session.notes} />
      <DeleteRecordButton
        collection="shootingSessions"
        id={id}
        label={t("log.sessionDetail.delete")}
        question={t("log.sessionDetail.deleteQuestion")}
        describeScope={({ scoredStrings }) =>
          describeDeletion(t("log.sessionDetail.deleteSubject", { day }), {
            groups: groups.length,
            scoredStrings: scoredStrings.size,
            photos: photoNames.length,
          })
        }
      />
    </Screen>
  );
};
