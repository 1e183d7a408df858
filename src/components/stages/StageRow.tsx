import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks";
import { joinSummary } from "../../units";
import type { Stage } from "../../validation";
import { ListRow } from "../list-row/ListRow";
import { describeDistances } from "../log/describeDistances";

type Props = { stage: Stage; venueName?: string; variant?: "box" | "hairline" };

export const StageRow = ({ stage, venueName, variant }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const distances = stage.targets.map(({ distance }) => distance);

  return (
    <ListRow
      variant={variant}
      title={stage.name}
      subtitle={venueName}
      detail={joinSummary([
        t("solver.stages.targetCount", { count: stage.targets.length }),
        describeDistances({ distances }, 1),
      ])}
      onPress={() => navigation.navigate("StageCard", { stageId: stage.id })}
    />
  );
};
