import { type ReactElement, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import {
  CorrectionNotices,
  CorrectionUnitControl,
  FieldRow,
  InvalidRangeCard,
  NumberField,
  Screen,
  SolverSetupGate,
} from "../../../components";
import {
  type SolverSetup,
  useCorrectionUnit,
  useKeepScreenAwake,
  useTableRangeFields,
} from "../../../hooks";
import { DropTableList } from "./DropTableList";

const DropTable = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const { t } = useTranslation();
  const [correctionUnit, setCorrectionUnit] = useCorrectionUnit(setup.profile.rifle);
  const { tableRange, stepField, maximumField } = useTableRangeFields(setup);
  const listRange = useDeferredValue(tableRange);
  useKeepScreenAwake();

  return (
    <>
      <CorrectionUnitControl value={correctionUnit} onChange={setCorrectionUnit} />
      <FieldRow>
        <NumberField label={t("solver.table.step")} {...stepField} />
        <NumberField label={t("solver.table.maximum")} {...maximumField} />
      </FieldRow>
      <CorrectionNotices trajectoryInput={setup.trajectoryInput} />
      {!tableRange && <InvalidRangeCard />}
      {tableRange && listRange && (
        <DropTableList setup={setup} tableRange={listRange} correctionUnit={correctionUnit} />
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
