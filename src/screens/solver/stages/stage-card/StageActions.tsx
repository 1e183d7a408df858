import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, DeleteRecordButton, describeDeletion } from "../../../../components";
import { useAppNavigation, useOverlays, useWriteOperation } from "../../../../hooks";
import { duplicateStage } from "../../../../services/storage";
import type { Stage } from "../../../../validation";

type Props = { stage: Stage };

export const StageActions = ({ stage }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  const { showToast } = useOverlays();

  const openDuplicate = (): boolean =>
    runWrite(
      (database) => duplicateStage(database, stage),
      (stageId) => {
        navigation.replace("StageCard", { stageId });
        showToast(t("solver.stages.card.duplicated"));
      },
    );

  return (
    <>
      <Button variant="subtle" icon={Copy} label={t("common.duplicate")} onPress={openDuplicate} />
      <DeleteRecordButton
        collection="stages"
        id={stage.id}
        label={t("solver.stages.card.delete")}
        question={t("solver.stages.card.deleteQuestion")}
        describeScope={() => describeDeletion(stage.name, {})}
      />
    </>
  );
};
