import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PrimaryAction, Screen, SelectField } from "../../../components";
import {
  listNameOptions,
  useAppNavigation,
  useOverlays,
  useRecords,
  useWriteOperation,
} from "../../../hooks";
import { importSharedRifle } from "../../../services/storage";
import { isHandload, type SharedRifle } from "../../../validation";
import { ImportSourceCard } from "../ImportSourceCard";
import { SharedLoadList, SharedRifleCard } from "../SharedRifleView";

type Props = { content: SharedRifle };

export const ImportPreview = ({ content }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  const { showToast } = useOverlays();
  const rifles = useRecords("rifles");
  const [selectedId, setSelectedId] = useState("");
  const targetRifleId = rifles.get(selectedId)?.id;
  const { rifle, loads } = content;

  const addContent = (): boolean =>
    runWrite(
      (database) => importSharedRifle(database, content, targetRifleId),
      ({ rifleId, loadIds }) => {
        if (loadIds.length === 1) navigation.replace("LoadDetail", { loadId: loadIds[0] });
        else navigation.replace("RifleDetail", { rifleId });
        showToast(t("rifles.file.import.added"));
      },
    );

  return (
    <Screen
      title={t("rifles.file.import.title")}
      helpArticleId="rifleFile"
      footer={
        <PrimaryAction
          icon={Plus}
          label={
            targetRifleId
              ? t("rifles.file.import.addLoad", { count: loads.length })
              : t("rifles.addRifle")
          }
          onPress={addContent}
        />
      }
    >
      <SharedRifleCard {...content} />
      {loads.length > 0 && (
        <ImportSourceCard
          rifleName={rifle.name}
          hasRecipe={loads.some(({ recipe }) => isHandload(recipe))}
        />
      )}
      {loads.length > 0 && rifles.size > 0 && (
        <SelectField
          label={t("rifles.file.import.target")}
          hint={targetRifleId && t("rifles.file.import.targetHint")}
          options={listNameOptions(rifles.values(), t("rifles.file.import.newRifle"))}
          value={targetRifleId ?? ""}
          onChange={setSelectedId}
        />
      )}
      <SharedLoadList loads={loads} rifleId={targetRifleId} />
    </Screen>
  );
};
