import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  DeletedRecordScreen,
  DeleteRecordButton,
  describeDeletion,
  NotesSection,
  PrimaryAction,
  Readout,
  ReadoutRow,
  ScoreHistory,
  Screen,
  SessionHistory,
  Text,
} from "../../../components";
import { useAppNavigation, useOverlays, useRecord, useWriteOperation } from "../../../hooks";
import { duplicateRifle } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import { NO_VALUE } from "../../../units";
import { BarrelSection } from "../barrels/BarrelSection";
import { useSelectionChangeToast } from "../useSelectionChangeToast";
import { RifleLoadList } from "./RifleLoadList";

export const RifleDetailScreen = ({ route }: ScreenProps<"RifleDetail">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  const { showToast } = useOverlays();
  const showSelectionChange = useSelectionChangeToast();
  const rifle = useRecord("rifles", route.params.rifleId);
  const headerProps = {
    title: t("rifles.rifleDetail.title"),
    helpArticleId: "rifleDetail",
  } as const;
  if (!rifle) return <DeletedRecordScreen {...headerProps} />;

  const openDuplicate = (): boolean =>
    runWrite(
      (database) => duplicateRifle(database, rifle),
      (rifleId) => {
        navigation.replace("RifleDetail", { rifleId });
        showToast(t("rifles.rifleDetail.duplicated"));
      },
    );

  return (
    <Screen
      {...headerProps}
      footer={
        <>
          <Button className="min-w-[36%]" label={t("common.duplicate")} onPress={openDuplicate} />
          <PrimaryAction
            icon={Pencil}
            label={t("rifles.editRifle")}
            onPress={() => navigation.navigate("RifleEditor", { rifleId: rifle.id })}
          />
        </>
      }
    >
      <Card tone="accent" className="gap-3">
        <Text variant="value" tone="accent">
          {rifle.name}
        </Text>
        <ReadoutRow>
          <Readout
            label={t("rifles.fields.sightHeight")}
            value={rifle.sightHeight?.text ?? NO_VALUE}
            unit={rifle.sightHeight?.unit}
          />
          <Readout
            label={t("rifles.rifleDetail.click")}
            value={rifle.clickValue.text}
            unit={rifle.clickValue.unit}
          />
          {rifle.travelPerTurn !== undefined && (
            <Readout
              label={t("rifles.rifleDetail.turn")}
              value={rifle.travelPerTurn}
              unit={rifle.clickValue.unit}
            />
          )}
          {rifle.twist && (
            <Readout
              label={t(`rifles.rifleDetail.twists.${rifle.twistDirection}`)}
              value={`1:${rifle.twist.text}`}
              unit={rifle.twist.unit}
            />
          )}
        </ReadoutRow>
      </Card>
      <RifleLoadList rifle={rifle} />
      <BarrelSection rifleId={rifle.id} />
      <NotesSection notes={rifle.notes ?? ""} />
      <SessionHistory
        filter={{ rifleId: rifle.id }}
        emptyMessage={t("log.history.noRifleSessions")}
      />
      <ScoreHistory filter={{ rifleId: rifle.id }} />
      <Button
        className="mt-3"
        variant="subtle"
        icon={Share2}
        label={t("rifles.file.share.titles.rifle")}
        onPress={() => navigation.navigate("RifleShare", { rifleId: rifle.id })}
      />
      <DeleteRecordButton
        collection="rifles"
        id={rifle.id}
        label={t("rifles.rifleDetail.delete")}
        question={t("rifles.rifleDetail.deleteQuestion")}
        onDeleted={showSelectionChange}
        describeScope={({ loads, zeros, loadTests, velocityStrings }) =>
          t("rifles.rifleDetail.deleteMessage", {
            deletion: describeDeletion(rifle.name, {
              loads: loads.size,
              zeros: zeros.size,
              tests: loadTests.size,
              velocityStrings: velocityStrings.size,
            }),
          })
        }
      />
    </Screen>
  );
};
