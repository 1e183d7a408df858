import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ClickValueField, STANDARD_CLICK_TEXTS, Text } from "../../../components";
import { ANGULAR_UNITS } from "../../../units";
import { QuantityPresets } from "./QuantityPresets";
import type { RifleSectionProps } from "./rifleSectionProps";

export const ClickFields = ({ form: { control } }: RifleSectionProps): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "clickValue" });
  const { value, onChange } = field;

  return (
    <>
      <ClickValueField {...field} error={fieldState.error?.message} />
      <Text variant="caption" tone="muted" className="-mt-2">
        {t("rifles.rifleEditor.clickHint")}
      </Text>
      <QuantityPresets
        presets={ANGULAR_UNITS.map((unit) => ({
          name: t(`rifles.rifleEditor.clickPresets.${unit}`),
          quantity: { text: STANDARD_CLICK_TEXTS[unit], unit },
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
};
