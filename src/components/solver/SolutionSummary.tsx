import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { calculateCorrections, type SightCorrections } from "../../analytics";
import { type SolverSetup, useSolverSetup, useTargetRow } from "../../hooks";
import {
  CORRECTION_AXES,
  formatDirectedScopeAngle,
  formatTurretTurns,
  NO_VALUE,
} from "../../units";
import type { Profile } from "../../validation";
import { Card } from "../card/Card";
import { Readout, ReadoutRow } from "../readout/Readout";
import { Text } from "../text/Text";
import { AXIS_TONES } from "./axisTones";
import { OffsetChips } from "./SolutionChips";

type PairProps = { corrections?: SightCorrections; turnsText?: string };

const CorrectionPair = ({ corrections, turnsText }: PairProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Card tone={corrections ? "accent" : "danger"} className="py-1.5">
      <ReadoutRow>
        {CORRECTION_AXES.map((axis) => {
          const correction = corrections?.[axis];
          return (
            <View key={axis}>
              <Readout
                label={t(`solver.axes.${axis}`)}
                tone={AXIS_TONES[axis]}
                value={correction ? formatDirectedScopeAngle(correction, axis) : NO_VALUE}
                unit={correction?.clickValue.unit}
              />
              {axis === "elevation" && turnsText !== undefined && (
                <Text variant="strongCaption" tone="accent">
                  {turnsText}
                </Text>
              )}
            </View>
          );
        })}
      </ReadoutRow>
    </Card>
  );
};

const SolvedCorrectionPair = ({ setup }: { setup: SolverSetup }): ReactElement => {
  const row = useTargetRow(setup);
  if (!row) return <CorrectionPair />;

  const { rifle } = setup.profile;
  const corrections = calculateCorrections(row, rifle);
  const turnsText = formatTurretTurns(corrections.elevation, rifle.travelPerTurn);
  return <CorrectionPair corrections={corrections} turnsText={turnsText} />;
};

/** The correction in one line, for a sheet or screen whose fields change it. */
export const SolutionSummary = ({ profile }: { profile: Profile }): ReactElement => {
  const { setup } = useSolverSetup(profile);
  return (
    <>
      {setup ? <SolvedCorrectionPair setup={setup} /> : <CorrectionPair />}
      <OffsetChips load={profile.load} />
    </>
  );
};
