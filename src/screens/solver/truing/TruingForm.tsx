import Check from "lucide-react-native/icons/check";
import Focus from "lucide-react-native/icons/focus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { solveTruing } from "../../../analytics";
import { TRUING_PARAMETERS, type TruingParameter } from "../../../ballistics";
import {
  Button,
  CorrectionNotices,
  MessageCard,
  PrimaryAction,
  Screen,
  type ScreenHeaderProps,
  SectionHeader,
  SegmentedControl,
  SolutionContext,
  TruedValues,
} from "../../../components";
import type { SolverSetup } from "../../../hooks";
import { isBlank, parseTruingDraft, type TruingDraft } from "../../../validation";
import { ObservationFields } from "./ObservationFields";
import { TruingComparison } from "./TruingComparison";
import { TruingRefusal } from "./TruingRefusal";
import { useTruingConfirmation } from "./useTruingConfirmation";

/** A field that is absent has its default, such as the solver's distance. */
export type EditedTruingFields = Partial<TruingDraft & { parameter: TruingParameter }>;

type Props = {
  setup: SolverSetup;
  headerProps: ScreenHeaderProps;
  editedFields: EditedTruingFields;
  onChange: (editedFields: EditedTruingFields) => void;
  onEditAir: () => void;
};

export const TruingForm = ({
  setup,
  headerProps,
  editedFields,
  onChange,
  onEditAir,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { profile, input, trajectoryInput } = setup;
  const { parameter = "velocity", ...editedDraft } = editedFields;
  const draft: TruingDraft = {
    distance: input.distance,
    elevation: { text: "", unit: profile.rifle.clickValue.unit },
    ...editedDraft,
  };

  const { observation } = parseTruingDraft(draft);
  const result = observation && solveTruing(profile, trajectoryInput, parameter, observation);
  const truedLoad = result?.status === "solved" ? result.truedLoad : undefined;
  const isUnchanged = result?.status === "unchanged";
  const confirmTruing = useTruingConfirmation(
    profile,
    !isUnchanged && !isBlank(draft.elevation.text),
  );

  const renderResult = (): ReactElement => {
    if (!observation || !result) {
      return (
        <MessageCard
          icon={Focus}
          title={t("solver.truing.empty.title")}
          message={t("solver.truing.empty.message")}
        >
          <Button variant="subtle" label={t("solver.truing.editAir")} onPress={onEditAir} />
        </MessageCard>
      );
    }
    if (result.status === "unchanged") {
      return (
        <MessageCard
          icon={Check}
          title={t("solver.truing.unchanged.title")}
          message={t("solver.truing.unchanged.message")}
        />
      );
    }
    return result.status === "solved" ? (
      <TruingComparison
        setup={setup}
        parameter={parameter}
        result={result}
        draft={draft}
        distanceM={observation.distanceM}
      />
    ) : (
      <TruingRefusal status={result.status} parameter={parameter} distance={draft.distance} />
    );
  };

  return (
    <Screen
      {...headerProps}
      footer={
        !isUnchanged && (
          <PrimaryAction
            icon={Check}
            label={t("solver.truing.apply")}
            isDisabled={!truedLoad}
            onPress={() => truedLoad && confirmTruing(truedLoad, parameter)}
          />
        )
      }
    >
      <SolutionContext setup={setup} />
      <CorrectionNotices trajectoryInput={trajectoryInput} />
      <ObservationFields
        setup={setup}
        draft={draft}
        onChange={(changes) => onChange({ ...editedFields, ...changes })}
      />

      <SectionHeader title={t("solver.truing.parameter")} />
      <SegmentedControl
        accessibilityLabel={t("solver.truing.parameter")}
        options={TRUING_PARAMETERS.map((value) => ({
          value,
          label: t(`solver.truing.parameters.${value}`),
        }))}
        value={parameter}
        onChange={(newParameter) => onChange({ ...editedFields, parameter: newParameter })}
      />
      {renderResult()}
      <TruedValues load={profile.load} />
    </Screen>
  );
};
