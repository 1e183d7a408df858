import Printer from "lucide-react-native/icons/printer";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  DeletedRecordScreen,
  Notice,
  PrimaryAction,
  Screen,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
} from "../../../components";
import { usePdfExport, useRecord, useRegionalPaper } from "../../../hooks";
import {
  createBoxLabel,
  createBoxLabelReport,
  LABEL_PAPERS,
  type LabelPaper,
} from "../../../services/reports/rifles";
import type { ScreenProps } from "../../../types";
import { useExceededRecipeLimit } from "../useExceededRecipeLimit";
import { BoxLabelPreview } from "./BoxLabelPreview";

export const BoxLabelScreen = ({ route }: ScreenProps<"BoxLabel">): ReactElement => {
  const { t } = useTranslation();

  const load = useRecord("loads", route.params.loadId);
  const rifle = useRecord("rifles", load?.rifleId);
  const exceededLimit = useExceededRecipeLimit(load ?? {});
  const { isExporting, exportPdf } = usePdfExport(route.params.loadId);
  const [today] = useState(() => new Date());
  const [isLoadedToday, setIsLoadedToday] = useState(true);
  const [paper, setPaper] = useState<LabelPaper>(useRegionalPaper());
  const headerProps = { title: t("rifles.recipe.label.title"), helpArticleId: "boxLabel" } as const;
  if (!load || !rifle) return <DeletedRecordScreen {...headerProps} />;

  const label = createBoxLabel({
    load,
    rifle,
    exceededLimit,
    loadedAt: isLoadedToday ? today : undefined,
  });

  return (
    <Screen
      {...headerProps}
      footer={
        <PrimaryAction
          icon={Printer}
          label={t("rifles.recipe.label.print")}
          isBusy={isExporting}
          onPress={() => exportPdf(() => createBoxLabelReport(label, paper))}
        />
      }
    >
      <BoxLabelPreview label={label} />
      <SwitchRow
        label={t("rifles.recipe.label.loadedToday")}
        detail={t("rifles.recipe.label.loadedTodayHint")}
        value={isLoadedToday}
        onChange={setIsLoadedToday}
      />

      <SectionHeader title={t("rifles.recipe.label.paper")} />
      <SegmentedControl
        variant="tinted"
        accessibilityLabel={t("rifles.recipe.label.paper")}
        options={LABEL_PAPERS.map((value) => ({
          value,
          label: t(`rifles.recipe.label.papers.${value}`),
        }))}
        value={paper}
        onChange={setPaper}
      />
      <Notice message={t(`rifles.recipe.label.sheets.${paper}`)} />
    </Screen>
  );
};
