import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { revertTruing } from "../../analytics";
import { TRUING_PARAMETERS, type TruingParameter } from "../../ballistics";
import { useOverlays, useWriteOperation } from "../../hooks";
import { saveTruedLoad } from "../../services/storage";
import type { Load } from "../../validation";
import { Button } from "../button/Button";
import { Readout, ReadoutRow } from "../readout/Readout";
import { formatTruingValue } from "./formatTruingValue";

type Props = { load: Load };

const TruedValueRow = ({
  load,
  parameter,
}: Props & { parameter: TruingParameter }): ReactElement | null => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const { showToast } = useOverlays();
  const measuredLoad = revertTruing(load, parameter);
  if (!measuredLoad) return null;

  const restoreMeasuredValue = (): boolean =>
    runWrite(
      (database) => saveTruedLoad(database, measuredLoad),
      () =>
        showToast(
          t("solver.truing.reverted", { value: formatTruingValue(measuredLoad, parameter) }),
        ),
    );

  return (
    <View className="gap-2 border-t border-border/50 pt-2">
      <ReadoutRow>
        <Readout
          label={t(`solver.truing.measured.${parameter}`)}
          value={formatTruingValue(measuredLoad, parameter, "\n")}
        />
        <Readout
          label={t("solver.truing.trued")}
          tone="accent"
          value={formatTruingValue(load, parameter, "\n")}
        />
      </ReadoutRow>
      <Button
        variant="subtle"
        icon={Undo2}
        label={t(`solver.truing.revert.${parameter}`)}
        onPress={restoreMeasuredValue}
      />
    </View>
  );
};

/** The measured and the trued value of each trued parameter of `load`, with a way back. */
export const TruedValues = ({ load }: Props): ReactElement => (
  <>
    {TRUING_PARAMETERS.map((parameter) => (
      <TruedValueRow key={parameter} load={load} parameter={parameter} />
    ))}
  </>
);
