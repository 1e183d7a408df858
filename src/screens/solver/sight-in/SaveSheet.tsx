import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createIntendedZero, createUndialledZero } from "../../../analytics";
import {
  CollapsibleSection,
  ListRow,
  Notice,
  Sheet,
  StaleConditionPrompt,
  Text,
} from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { describeAir, describeZero } from "../../../services/reports";
import { saveZero } from "../../../services/storage";
import { bindUnits } from "../../../units";
import { type ZeroSetting, zeroValuesSchema } from "../../../validation";
import { describeClicksToDial, describeVerdict } from "./describeSightIn";
import { OffsetFields } from "./OffsetFields";
import type { SightInResult } from "./sightInProps";

const zeroPositionSchema = zeroValuesSchema.pick({ height: true, lateralOffset: true });

type Props = {
  result: SightInResult;
  /** Receives the message that confirms the save. */
  onSaved: (message: string) => void;
  onClose: () => void;
};

export const SaveSheet = ({ result, onSaved, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();
  const { setup, target, corrections } = result;
  const intendedZero = createIntendedZero(setup, target.plan);
  const undialledZero = createUndialledZero(intendedZero, corrections);
  const clicksText = describeClicksToDial(corrections);
  const answerKey = `solver.sightIn.save.${clicksText ? "offZero" : "onZero"}` as const;

  const renderChoice = (title: string, zero: ZeroSetting, savedMessage: string): ReactElement => (
    <ListRow
      title={title}
      detail={bindUnits(t("solver.sightIn.save.stores", { zero: describeZero(zero) }))}
      onPress={() =>
        runWrite(
          (database) => saveZero(database, setup.profile.load, zero),
          () => onSaved(savedMessage),
        )
      }
    />
  );

  return (
    <Sheet
      title={t("solver.sightIn.save.button")}
      closeLabel={t("common.cancel")}
      onClose={onClose}
    >
      <Text variant="strong">
        {clicksText
          ? t("solver.sightIn.save.question", { clicks: clicksText })
          : describeVerdict(corrections)}
      </Text>
      {renderChoice(
        t(`${answerKey}.intended`),
        intendedZero,
        t("solver.sightIn.save.dialledSaved"),
      )}
      {zeroPositionSchema.safeParse(undialledZero).success ? (
        renderChoice(
          t(`${answerKey}.measured`),
          undialledZero,
          t("solver.sightIn.save.undialledSaved"),
        )
      ) : (
        <Notice tone="wind" message={t("solver.sightIn.save.zeroOutOfRange")} />
      )}
      <Notice message={t("solver.sightIn.save.air", { air: describeAir(setup.input) })} />
      <StaleConditionPrompt condition="air" />
      <CollapsibleSection
        title={t("solver.sightIn.save.offset")}
        summary={t("solver.sightIn.save.offsetSummary")}
      >
        <OffsetFields result={result} onSaved={onSaved} />
      </CollapsibleSection>
    </Sheet>
  );
};
