import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SCALE_METHODS, type TypedLengths } from "../../analytics";
import { KNOWN_LENGTH_RULE, parseQuantityField } from "../../validation";
import { QuantityField } from "../fields/QuantityField";
import { SegmentedControl } from "../segmented-control/SegmentedControl";
import { Text } from "../text/Text";
import type { MarkEditing } from "./useMarkEditing";

type Props = { editing: MarkEditing; isValidated: boolean };

const LengthField = ({
  editing,
  isValidated,
  name,
}: Props & { name: keyof TypedLengths }): ReactElement => {
  const { t } = useTranslation();
  const value = editing.draft.typedLengths[name];

  return (
    <View className="flex-1">
      <QuantityField
        label={t(`photoMeasurement.lengths.${name}`)}
        isLabelHidden
        rule={KNOWN_LENGTH_RULE}
        value={value}
        error={isValidated ? parseQuantityField(value, KNOWN_LENGTH_RULE).error : undefined}
        onChange={(length) => editing.changeLength(name, length)}
      />
    </View>
  );
};

/** Beside its field, which leaves more of the height to the photo. */
const InlineLabel = ({ text }: { text: string }): ReactElement => (
  <View className="h-12 justify-center" aria-hidden>
    <Text variant="label" tone="muted">
      {text}
    </Text>
  </View>
);

/** The choice of how to set the scale, and the lengths that it needs. */
export const ScaleFields = (props: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, changeScaleMethod } = props.editing;

  return (
    <>
      <SegmentedControl
        variant="tinted"
        accessibilityLabel={t("photoMeasurement.scaleMethod")}
        options={SCALE_METHODS.map((value) => ({
          value,
          label: t(`photoMeasurement.scaleMethods.${value}`),
        }))}
        value={draft.scaleMethod}
        onChange={changeScaleMethod}
      />
      {draft.scaleMethod === "twoPoints" && (
        <View className="flex-row gap-3">
          <InlineLabel text={t("photoMeasurement.lengths.knownLength")} />
          <LengthField {...props} name="knownLength" />
        </View>
      )}
      {draft.scaleMethod === "customSheet" && (
        <View className="flex-row gap-1.5">
          <InlineLabel text={t("photoMeasurement.lengths.shortWidth")} />
          <LengthField {...props} name="sheetWidth" />
          <InlineLabel text={t("photoMeasurement.lengths.shortHeight")} />
          <LengthField {...props} name="sheetHeight" />
        </View>
      )}
    </>
  );
};
