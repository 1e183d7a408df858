import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  CorrectionUnitControl,
  InvalidRangeCard,
  Notice,
  PrimaryAction,
  Screen,
  type ScreenHeaderProps,
  SolutionContext,
  SolverSetupGate,
  TableRangeFields,
} from "../../../components";
import {
  type SolverSetup,
  useDisplayUnits,
  useFlightLimits,
  usePdfExport,
  useTableRangeFields,
  useTableSettings,
} from "../../../hooks";
import {
  createRangeCard,
  createRangeCardReport,
  MAXIMUM_RANGE_CARD_ROW_COUNT,
  removeWind,
} from "../../../services/reports";
import { RangeCardPreview } from "./RangeCardPreview";

type Props = { setup: SolverSetup; headerProps: ScreenHeaderProps };

const RangeCardView = ({ setup, headerProps }: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useDisplayUnits();
  const limits = useFlightLimits(setup);
  const { isExporting, exportPdf } = usePdfExport("range-card");
  const { correctionUnit, updateSettings } = useTableSettings(setup);
  const { tableRange, stepField, maximumField } = useTableRangeFields(setup);
  const card =
    tableRange && createRangeCard(setup, limits, { ...tableRange, correctionUnit, units });

  return (
    <Screen
      {...headerProps}
      footer={
        <PrimaryAction
          icon={FileText}
          label={t("solver.rangeCard.export")}
          isDisabled={!card?.rows.length}
          isBusy={isExporting}
          onPress={() => card && exportPdf(() => createRangeCardReport(card, new Date()))}
        />
      }
    >
      <SolutionContext setup={removeWind(setup)} />
      <CorrectionUnitControl
        value={correctionUnit}
        onChange={(unit) => updateSettings({ correctionUnit: unit })}
      />
      <TableRangeFields step={stepField} maximum={maximumField} />
      {!card && <InvalidRangeCard />}
      {card && card.step !== tableRange.step && (
        <Notice
          tone="wind"
          message={t("solver.rangeCard.widenedStep", {
            rowCount: MAXIMUM_RANGE_CARD_ROW_COUNT,
            step: `${card.step} ${stepField.unit}`,
          })}
        />
      )}
      {card && <RangeCardPreview card={card} />}
    </Screen>
  );
};

export const RangeCardScreen = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <SolverSetupGate title={t("solver.rangeCard.title")} helpArticleId="rangeCard">
      {(setup, headerProps) => (
        <RangeCardView key={setup.profile.load.id} setup={setup} headerProps={headerProps} />
      )}
    </SolverSetupGate>
  );
};
