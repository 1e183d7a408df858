import Copy from "lucide-react-native/icons/copy";
import Crosshair from "lucide-react-native/icons/crosshair";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listZeros } from "../../../analytics";
import {
  Button,
  DeletedRecordScreen,
  DeleteRecordButton,
  describeDeletion,
  PrimaryAction,
  Screen,
  TruedValues,
} from "../../../components";
import {
  useAppNavigation,
  useOverlays,
  useRecord,
  useRecords,
  useWriteOperation,
} from "../../../hooks";
import { duplicateLoad, selectLoad } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import { createCopyName } from "../../../validation";
import { useSelectionChangeToast } from "../useSelectionChangeToast";
import { LoadSummary } from "./LoadSummary";
import { OffsetSection } from "./OffsetSection";
import { ZeroHistory } from "./ZeroHistory";

export const LoadDetailScreen = ({ route }: ScreenProps<"LoadDetail">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  const { showToast } = useOverlays();
  const showSelectionChange = useSelectionChangeToast();
  const load = useRecord("loads", route.params.loadId);
  const rifle = useRecord("rifles", load?.rifleId);
  const zeros = listZeros(useRecords("zeros").values(), route.params.loadId);
  const headerProps = { title: t("rifles.loadDetail.title"), helpArticleId: "loadDetail" } as const;
  if (!load || !rifle) return <DeletedRecordScreen {...headerProps} />;

  const openDuplicate = (): boolean =>
    runWrite(
      (database) => duplicateLoad(database, load, { name: createCopyName(load.name) }),
      (loadId) => {
        navigation.replace("LoadDetail", { loadId });
        showToast(t("rifles.loadDetail.duplicated"));
      },
    );

  const openInSolver = (): boolean =>
    runWrite(
      (database) => selectLoad(database, load.id),
      () => {
        navigation.navigate("SolverTab", { screen: "SolverHome", pop: true });
      },
    );

  return (
    <Screen
      {...headerProps}
      footer={
        <>
          <Button
            className="min-w-[36%]"
            label={t("rifles.recipe.label.title")}
            onPress={() => navigation.navigate("BoxLabel", { loadId: load.id })}
          />
          <PrimaryAction
            icon={Pencil}
            label={t("rifles.editLoad")}
            onPress={() =>
              navigation.navigate("LoadEditor", { rifleId: load.rifleId, loadId: load.id })
            }
          />
        </>
      }
    >
      <LoadSummary load={load} rifle={rifle}>
        {zeros.some(({ isLast }) => isLast) && (
          <Button icon={Crosshair} label={t("rifles.loadDetail.use")} onPress={openInSolver} />
        )}
        <TruedValues load={load} />
      </LoadSummary>
      <OffsetSection load={load} />
      <ZeroHistory zeros={zeros} />
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="subtle"
          icon={Copy}
          label={t("common.duplicate")}
          onPress={openDuplicate}
        />
        <Button
          className="grow"
          variant="subtle"
          icon={Share2}
          label={t("rifles.file.share.titles.load")}
          onPress={() => navigation.navigate("RifleShare", { rifleId: rifle.id, loadId: load.id })}
        />
      </View>
      <DeleteRecordButton
        collection="loads"
        id={load.id}
        label={t("rifles.loadDetail.delete")}
        question={t("rifles.loadDetail.deleteQuestion")}
        onDeleted={showSelectionChange}
        describeScope={(scope) =>
          t("rifles.loadDetail.deleteMessage", {
            deletion: describeDeletion(load.name, {
              zeros: scope.zeros.size,
              tests: scope.loadTests.size,
              velocityStrings: scope.velocityStrings.size,
            }),
          })
        }
      />
    </Screen>
  );
};
