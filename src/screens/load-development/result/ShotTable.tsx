import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TableHeader, TableRow } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import { formatImpactPosition, formatShotVelocity } from "../../../services/reports";
import { joinSummary } from "../../../units";
import type { Shot } from "../../../validation";

export const ShotTable = ({ shots }: { shots: readonly Shot[] }): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const columns = [
    { title: t("loadDevelopment.shot") },
    { title: t("solver.velocity"), unit: units.velocity },
    { title: t("loadDevelopment.impact"), unit: units.length, flex: 1.4 },
  ];

  return (
    <View>
      <TableHeader columns={columns} />
      {shots.map((shot, index) => (
        <TableRow
          key={index}
          columns={columns}
          cells={[
            joinSummary([String(index + 1), shot.isFlyer && t("loadDevelopment.flyer")]),
            formatShotVelocity(shot, units.velocity),
            formatImpactPosition(shot.impact, units.length, "\n"),
          ]}
        />
      ))}
    </View>
  );
};
