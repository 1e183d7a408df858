import type { ReactElement } from "react";

import {
  getChargeMeasurement,
  type LoadTestRecords,
  type MeasurementSetup,
} from "../../../analytics";
import { MeasurementEditor } from "../../../components";
import { useAppNavigation, useWriteOperation } from "../../../hooks";
import { formatMarkerLabel } from "../../../services/reports";
import { saveChargeMeasurements } from "../../../services/storage";
import type { ScreenProps } from "../../../types";
import { formatChargeName, getChargeNoun, TEST_PROCEDURES } from "../../../validation";
import { LoadTestGate } from "../shared/LoadTestGate";

const createSetup = ({ test, charges }: LoadTestRecords, photoName: string): MeasurementSetup => ({
  photoName,
  hasSharedAimPoint: TEST_PROCEDURES[test.type].hasSharedTarget,
  minimumHoleCount: 1,
  groups: charges.map((charge) => {
    const measurement = getChargeMeasurement(charge, photoName);
    return {
      name: formatChargeName(charge),
      distance: test.distance,
      shots: charge.shots.map(({ isFlyer }, shotIndex) => ({
        label: formatMarkerLabel(test, charge.index, shotIndex),
        isFlyer,
      })),
      measurement,
      hasOtherEntry: !measurement && charge.shots.some(({ impact }) => impact),
      isExpected: [...test.photoNames, ...charge.photoNames].includes(photoName),
    };
  }),
});

export const MeasureChargesScreen = ({ route }: ScreenProps<"MeasureCharges">): ReactElement => {
  const { testId, photoName, initialChargeIndex } = route.params;
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();

  return (
    <LoadTestGate testId={testId}>
      {(records) => (
        <MeasurementEditor
          setup={createSetup(records, photoName)}
          groupKind={getChargeNoun(records.charges[0])}
          initialGroupIndex={initialChargeIndex}
          clickValue={records.rifle.clickValue}
          saveChanges={(changes) =>
            runWrite((database) => saveChargeMeasurements(database, testId, changes))
          }
          onSaved={() => navigation.goBack()}
        />
      )}
    </LoadTestGate>
  );
};
