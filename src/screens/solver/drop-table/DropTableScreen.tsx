import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  CorrectionNotices,
  CorrectionUnitControl,
  InvalidRangeCard,
  Screen,
  SolutionChips,
  SolutionContext,
  SolverSetupGate,
  TableRangeFields,
} from "../../../components";
import {
  type SolverSetup,
  useIsCompactLayout,
  useKeepScreenAwake,
  useTableRangeFields,
  useTableSettings,
} from "../../../hooks";
import { DropTableList } from "./DropTableList";

const DropTable = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { correctionUnit, updateSettings } = useTableSettings(setup);
  const { tableRange, stepField, maximumField } = useTableRangeFields(setup);
  useKeepScreenAwake();

  // A small phone needs the height for rows, so there the context follows the last row.
  const isCompact = useIsCompactLayout();
  const context = (
    <>
      <SolutionContext setup={setup} />
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
    </>
  );

  return (
    <View className="flex-1 gap-2">
      {isCompact ? <SolutionChips setup={setup} /> : context}
      <CorrectionUnitControl
        value={correctionUnit}
        onChange={(unit) => updateSettings({ correctionUnit: unit })}
      />
      <TableRangeFields step={stepField} maximum={maximumField} />
      {tableRange ? (
        <DropTableList
          setup={setup}
          tableRange={tableRange}
          correctionUnit={correctionUnit}
          footer={isCompact && context}
        />
      ) : (
        <InvalidRangeCard />
      )}
    </View>
  );
};

export const DropTableScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <SolverSetupGate title={t("solver.table.title")} helpArticleId="dropTable">
      {(setup, headerProps) => (
        <Screen {...headerProps} isScrollable={false}>
          <DropTable key={setup.profile.load.id} setup={setup} />
        </Screen>
      )}
    </SolverSetupGate>
  );
};
