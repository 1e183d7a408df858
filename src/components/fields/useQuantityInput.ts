import { useState } from "react";

import { useScreenBlurListener } from "../../hooks";
import { type Quantity, splitUnitSuffix, type Unit } from "../../units";
import { changeQuantityUnit, parseQuantity, type QuantityRule } from "../../validation";

type QuantityInput = {
  /** A unit typed after the number becomes the unit of the field. */
  changeText: (text: string) => void;
  /** Replaces typed text with its reading: "2,750 fps" with "2750". */
  completeEdit: () => void;
  /** Keeps digits typed since the screen gained the focus, and converts any other value. */
  selectNextUnit: () => void;
};

/** The handlers of a text input and its `UnitButton`. */
export const useQuantityInput = <U extends Unit>(
  rule: QuantityRule<U>,
  value: Quantity<U>,
  onChange: (value: Quantity<U>) => void,
): QuantityInput => {
  const [typedValue, setTypedValue] = useState<Quantity<U>>();
  const [conversion, setConversion] = useState<{ source: Quantity<U>; result: Quantity<U> }>();
  useScreenBlurListener(() => setTypedValue(undefined));

  const isCurrentValue = (quantity: Quantity<U> | undefined): boolean =>
    quantity?.text === value.text && quantity.unit === value.unit;

  const changeTypedValue = (quantity: Quantity<U>): void => {
    setTypedValue(quantity);
    onChange(quantity);
  };

  const convertToUnit = (unit: U): void => {
    // Converting from the first source restores its trailing zeros when its unit returns.
    const source = conversion && isCurrentValue(conversion.result) ? conversion.source : value;
    const result = changeQuantityUnit(source, rule, unit);
    setConversion({ source, result });
    onChange(result);
  };

  return {
    changeText: (text) =>
      changeTypedValue({ text, unit: parseQuantity({ text, unit: value.unit }, rule).unit }),
    completeEdit: () => {
      const result = parseQuantity(value, rule);
      if (isCurrentValue(typedValue) && result.status === "parsed" && result.text !== value.text) {
        changeTypedValue({ text: result.text, unit: result.unit });
      }
    },
    selectNextUnit: () => {
      const unit = rule.units[(rule.units.indexOf(value.unit) + 1) % rule.units.length];
      if (!isCurrentValue(typedValue)) convertToUnit(unit);
      else changeTypedValue({ text: splitUnitSuffix(value.text, value.unit).numberText, unit });
    },
  };
};
