import Crosshair from "lucide-react-native/icons/crosshair";
import Share from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  findChargeRestriction,
  getChargeAlignment,
  listGroupImpacts,
  type LoadTestRecords,
} from "../../../analytics";
import {
  Button,
  CentreReadout,
  ImpactCanvas,
  Notice,
  Readout,
  Sheet,
  Text,
} from "../../../components";
import { useAppNavigation, useDisplayUnits } from "../../../hooks";
import {
  formatChargeFigures,
  getChargeFigureHeading,
  listChargeMarkers,
} from "../../../services/reports";
import { type ChargeResult, formatChargeName, getChargeNoun } from "../../../validation";
import { createChargePicture } from "../group-picture/createChargePicture";
import { ReadoutGrid } from "../shared/ReadoutGrid";
import { calculateInitialSpanMm } from "../shared/targetMarkers";
import { ShotTable } from "./ShotTable";

const CANVAS_HEIGHT = 220;
const FIGURE_NAMES = [
  "groupSize",
  "verticalSpread",
  "groupMoa",
  "groupMil",
  "meanRadius",
  "centre",
  "standardDeviation",
  "extremeSpread",
] as const;

type Props = LoadTestRecords & { charge: ChargeResult; onClose: () => void };

/** The target, the group figures and the shots of one charge. */
export const ChargeSheet = ({ charge, onClose, ...records }: Props): ReactElement => {
  const { test, charges, limits, rifle } = records;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const figures = formatChargeFigures(charge, test.distance, units);
  const picture = createChargePicture(records, charge, units);
  const markers = listChargeMarkers(test, charge);
  const restriction = findChargeRestriction(charge, limits);

  const openLoadEditor = (): void => {
    onClose();
    navigation.navigate("LoadEditor", { rifleId: rifle.id, sourceChargeId: charge.id });
  };

  return (
    <Sheet
      title={t("loadDevelopment.chargeNumber", {
        number: charge.index + 1,
        context: getChargeNoun(charge),
      })}
      onClose={onClose}
    >
      <Text variant="value" tone="accent">
        {formatChargeName(charge)}
      </Text>
      {charge.hasPressureSigns && (
        <Notice tone="danger" message={t("loadDevelopment.recording.pressureSigns")} />
      )}
      {markers.length > 0 && (
        <ImpactCanvas
          markers={markers}
          photoAlignment={getChargeAlignment(test, charges, charge)}
          initialSpanMm={calculateInitialSpanMm(test)}
          height={CANVAS_HEIGHT}
        />
      )}
      {charge.shots.length > 1 && (
        <ReadoutGrid>
          {FIGURE_NAMES.map((name) => {
            if (name === "centre") {
              return <CentreReadout key={name} impacts={listGroupImpacts(charge.shots)} />;
            }
            const { title, unit } = getChargeFigureHeading(name, units);
            return <Readout key={name} label={title} value={figures[name]} unit={unit} />;
          })}
        </ReadoutGrid>
      )}
      {!charge.variant && restriction && (
        <Notice message={t(`loadDevelopment.useCharge.restrictions.${restriction}`)} />
      )}
      {!charge.variant && !restriction && (
        <Button
          icon={Crosshair}
          label={t("loadDevelopment.useCharge.action")}
          onPress={openLoadEditor}
        />
      )}
      {picture && (
        <Button
          variant="subtle"
          icon={Share}
          label={t("photoMeasurement.picture.share")}
          onPress={() => {
            onClose();
            navigation.navigate("GroupPicture", picture);
          }}
        />
      )}
      <ShotTable shots={charge.shots} />
    </Sheet>
  );
};
