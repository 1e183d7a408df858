import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../../components";
import { type SolverSetup, usePdfExport } from "../../../../hooks";
import { createArmCardReport, type StageCard } from "../../../../services/reports/stages";
import type { Stage } from "../../../../validation";

type Props = { stage: Stage; card: StageCard; setup: SolverSetup };

export const ArmCardButton = ({ stage, card, setup }: Props): ReactElement => {
  const { t } = useTranslation();
  const { isExporting, exportPdf } = usePdfExport(stage.id);

  return (
    <Button
      className="flex-1"
      icon={Printer}
      label={t("solver.stages.armCard.title")}
      isBusy={isExporting}
      onPress={() =>
        exportPdf(() =>
          createArmCardReport({ stageName: stage.name, card, setup, createdAt: new Date() }),
        )
      }
    />
  );
};
