import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompassButton, FieldRow, LatitudeButton, Notice, NumberField } from "../../../components";
import {
  type CorrectionSettings,
  DIRECTION_RULE,
  LATITUDE_RULE,
  parseCoriolisFields,
} from "../../../validation";

type Props = {
  settings: CorrectionSettings;
  onChange: (changes: Partial<CorrectionSettings>) => void;
};

export const CoriolisFields = ({ settings, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { latitude, azimuth } = parseCoriolisFields(settings);
  const isComplete = latitude.value !== undefined && azimuth.value !== undefined;

  return (
    <>
      <FieldRow>
        <NumberField
          label={t("solver.corrections.latitude")}
          hint={t("solver.corrections.latitudeHint")}
          rule={LATITUDE_RULE}
          unit="°"
          value={settings.latitudeText}
          error={latitude.error}
          onChange={(latitudeText) => onChange({ latitudeText })}
        />
        <NumberField
          label={t("solver.corrections.azimuth")}
          hint={t("solver.corrections.azimuthHint")}
          rule={DIRECTION_RULE}
          unit="°"
          value={settings.azimuthText}
          error={azimuth.error}
          onChange={(azimuthText) => onChange({ azimuthText })}
        />
      </FieldRow>
      <LatitudeButton onRead={(latitudeText) => onChange({ latitudeText })} />
      <CompassButton onRead={(azimuthText) => onChange({ azimuthText })} />
      {settings.coriolis && !isComplete && (
        <Notice tone="wind" message={t("solver.corrections.coriolisIncomplete")} />
      )}
    </>
  );
};
