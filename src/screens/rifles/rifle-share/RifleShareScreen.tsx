import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { createSharedRifle, listRifleLoads } from "../../../analytics";
import { DeletedRecordScreen, Notice, PrimaryAction, Screen, SwitchRow } from "../../../components";
import { useFileExport, useRecord, useRecords, useServices } from "../../../hooks";
import { shareRifleFile } from "../../../services/rifle-file";
import type { ScreenProps } from "../../../types";
import { SharedLoadList, SharedRifleCard } from "../SharedRifleView";

export const RifleShareScreen = ({ route }: ScreenProps<"RifleShare">): ReactElement => {
  const { t } = useTranslation();
  const { rifleId, loadId } = route.params;
  const services = useServices();
  const { isExporting, runExport } = useFileExport(t("rifles.file.share.failed"));
  const rifle = useRecord("rifles", rifleId);
  const rifleLoads = listRifleLoads(useRecords("loads").values(), rifleId);
  const zeros = [...useRecords("zeros").values()];
  const [includesRecipes, setIncludesRecipes] = useState(false);

  const loads = loadId ? rifleLoads.filter(({ id }) => id === loadId) : rifleLoads;
  const title = t(loadId ? "rifles.file.share.titles.load" : "rifles.file.share.titles.rifle");
  const headerProps = { title, helpArticleId: "rifleFile" } as const;
  if (!rifle || (loadId && loads.length === 0)) return <DeletedRecordScreen {...headerProps} />;

  const content = createSharedRifle({ rifle, loads, zeros }, includesRecipes);
  const recipeCount = loads.filter(({ recipe }) => recipe).length;
  const fileTitle = (loadId && content.loads.at(0)?.name) || rifle.name;

  return (
    <Screen
      {...headerProps}
      footer={
        <PrimaryAction
          icon={Share2}
          label={t("rifles.file.share.send")}
          isBusy={isExporting}
          onPress={() => runExport(() => shareRifleFile(services, content, fileTitle))}
        />
      }
    >
      <SharedRifleCard {...content} />
      {recipeCount > 0 && (
        <SwitchRow
          label={t("rifles.file.share.includeRecipe", { count: recipeCount })}
          detail={t("rifles.file.share.recipeHint")}
          value={includesRecipes}
          onChange={setIncludesRecipes}
        />
      )}
      <SharedLoadList loads={content.loads} rifleId={rifleId} />
      {content.loads.length < loads.length && (
        <Notice tone="wind" message={t("rifles.file.share.missingZero")} />
      )}
      <Notice message={t("rifles.file.share.privacy")} />
    </Screen>
  );
};
