import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ClickValueField, SectionHeader } from "../../../components";
import type { AngularUnit, Quantity } from "../../../units";
import { CLICK_VALUE_RULE, parseQuantityField } from "../../../validation";
import { usePreferenceState } from "./usePreferenceState";

/** Saves on each change. Invalid text saves `fallbackValue`, so typing "15" does not keep "1". */
export const ClickDefaultSection = (): ReactElement => {
  const { t } = useTranslation();
  const [storedValue, setStoredValue] = usePreferenceState("defaultClickValue");
  const [typedValue, setTypedValue] = useState(storedValue);
  const [fallbackValue, setFallbackValue] = useState(storedValue);

  const changeValue = (value: Quantity<AngularUnit>): void => {
    const validValue = parseQuantityField(value, CLICK_VALUE_RULE).value ?? fallbackValue;
    // A unit change has no blur event, so it completes the edit at once.
    if (value.unit !== typedValue.unit) setFallbackValue(validValue);
    setTypedValue(value);
    setStoredValue(validValue);
  };

  return (
    <>
      <SectionHeader title={t("more.settings.clicks")} detail={t("more.settings.clicksDetail")} />
      <ClickValueField
        value={typedValue}
        error={parseQuantityField(typedValue, CLICK_VALUE_RULE).error}
        onChange={changeValue}
        onBlur={() => setFallbackValue(storedValue)}
      />
    </>
  );
};
