import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AXIS_TONES, IconButton, Pressable, Text } from "../../../../components";
import { formatSightSetting } from "../../../../services/reports/score-book";
import { getCorrectionDirection } from "../../../../units";
import { type SettingProps, SettingSheet } from "./SettingSheet";

/** A longer setting fits between the buttons only in a smaller size. */
const MAXIMUM_LARGE_TEXT_LENGTH = 5;

export const SettingStepper = (props: SettingProps): ReactElement => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { axis, clickCount, clickValue, onChange } = props;
  const setting = formatSightSetting(clickCount, clickValue, axis);
  const labelValues = { axis: t(`log.scoreBook.axes.${axis}`), unit: clickValue.unit, setting };

  const renderStepButton = (step: 1 | -1): ReactElement => (
    <IconButton
      icon={step > 0 ? Plus : Minus}
      accessibilityLabel={t(`log.scoreBook.setting.steps.${getCorrectionDirection(axis, step)}`)}
      isRepeatable
      onPress={() => onChange(clickCount + step)}
    />
  );

  return (
    <View className="gap-1">
      <Text variant="label" tone="muted" aria-hidden>
        {t("log.scoreBook.setting.label", labelValues)}
      </Text>
      <View className="flex-row">
        {renderStepButton(-1)}
        <Pressable
          role="button"
          aria-label={t("log.scoreBook.setting.value", labelValues)}
          accessibilityHint={t("log.scoreBook.setting.typeHint")}
          onPress={() => setIsSheetOpen(true)}
          className="flex-1 items-center justify-center active:bg-accent/20"
        >
          <Text
            variant={setting.length > MAXIMUM_LARGE_TEXT_LENGTH ? "strong" : "value"}
            tone={AXIS_TONES[axis]}
          >
            {setting}
          </Text>
        </Pressable>
        {renderStepButton(1)}
      </View>
      {isSheetOpen && <SettingSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
};
