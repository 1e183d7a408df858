import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  CorrectionNotices,
  CorrectionUnitControl,
  InvalidRangeCard,
  Screen,
  SolverSetupGate,
  TableRangeFields,
} from "../../../components";
import { SolutionContext } from "../../../components/solver/SolutionContext";
import {
  type SolverSetup,
  useKeepScreenAwake,
  useTableRangeFields,
  useTableSettings,
} from "../../../hooks";
import { DropTableList } from "./DropTableList";

const DropTable = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { correctionUnit, updateSettings } = useTableSettings(setup);
  const { tableRange, stepField, maximumField } = useTableRangeFields(setup);
  useKeepScreenAwake();

  return (
    <>
      <SolutionContext setup={setup} />
      <CorrectionUnitControl
        value={correctionUnit}
        onChange={(unit) => updateSettings({ correctionUnit: unit })}
      />
      <TableRangeFields step={stepField} maximum={maximumField} />
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
      {tableRange ? (
        <DropTableList setup={setup} tableRange={tableRange} correctionUnit={correctionUnit} />
      ) : (
        <InvalidRangeCard />
      )}
    </>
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
