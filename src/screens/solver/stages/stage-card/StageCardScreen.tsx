import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AirSheet, DeletedRecordScreen, ListRow, SolverSetupGate } from "../../../../components";
import { useAppNavigation, useRecord } from "../../../../hooks";
import type { ScreenProps } from "../../../../types";
import { StageActions } from "./StageActions";
import { StageCardView } from "./StageCardView";

export const StageCardScreen = ({ route }: ScreenProps<"StageCard">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stage = useRecord("stages", route.params.stageId);
  const [isAirSheetOpen, setIsAirSheetOpen] = useState(false);
  const headerProps = { title: t("solver.stages.card.title"), helpArticleId: "stageCard" } as const;
  if (!stage) return <DeletedRecordScreen {...headerProps} />;

  const openEditor = (): void => navigation.navigate("StageEditor", { stageId: stage.id });

  return (
    <>
      <SolverSetupGate
        {...headerProps}
        fallbackActions={
          <>
            <ListRow
              title={stage.name}
              detail={t("solver.stages.targetCount", { count: stage.targets.length })}
              trailingIcon={Pencil}
              onPress={openEditor}
            />
            <StageActions stage={stage} />
          </>
        }
      >
        {(setup) => (
          <StageCardView
            stage={stage}
            setup={setup}
            headerProps={headerProps}
            onEdit={openEditor}
            onEditAir={() => setIsAirSheetOpen(true)}
          />
        )}
      </SolverSetupGate>
      {isAirSheetOpen && <AirSheet onClose={() => setIsAirSheetOpen(false)} />}
    </>
  );
};
