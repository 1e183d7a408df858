import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getSessionGroupAngle } from "../../../analytics";
import {
  FieldRow,
  FormNumberField,
  FormQuantityField,
  IconButton,
  Readout,
  Text,
} from "../../../components";
import { NO_VALUE } from "../../../units";
import {
  DISTANCE_RULE,
  groupMeasurementFormSchema,
  SESSION_GROUP_SHOT_COUNT_RULE,
  SESSION_GROUP_SIZE_RULE,
} from "../../../validation";
import { GroupMeasurement } from "./GroupMeasurement";
import type { SessionSectionProps } from "./sessionSectionProps";

type Props = SessionSectionProps & {
  index: number;
  onRemove: (index: number) => void;
  onAddPhotos: (photoNames: string[]) => void;
};

export const GroupRow = ({ form, index, onRemove, onAddPhotos }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const group = useWatch({ control, name: `groups.${index}` });
  const measurement = groupMeasurementFormSchema.safeParse(group).data;
  const number = index + 1;

  return (
    <View className="border-2 border-border">
      <View className="flex-row items-center justify-between pl-3">
        <Text variant="heading">{t("log.sessionEditor.group.title", { number })}</Text>
        <IconButton
          icon={X}
          tone="danger"
          hasBorder={false}
          accessibilityLabel={t("log.sessionEditor.group.remove", { number })}
          onPress={() => onRemove(index)}
        />
      </View>
      <View className="gap-3 px-3 pb-3">
        <FieldRow>
          <FormQuantityField
            control={control}
            name={`groups.${index}.distance`}
            label={t("log.fields.distance")}
            accessibilityLabel={t("log.sessionEditor.group.distance", { number })}
            rule={DISTANCE_RULE}
          />
          <FormNumberField
            control={control}
            name={`groups.${index}.shotCount`}
            label={t("log.fields.shotCount")}
            accessibilityLabel={t("log.sessionEditor.group.shotCount", { number })}
            keyboardType="number-pad"
            rule={SESSION_GROUP_SHOT_COUNT_RULE}
          />
        </FieldRow>
        <FormQuantityField
          control={control}
          name={`groups.${index}.size`}
          label={t("log.sessionEditor.group.sizeLabel")}
          accessibilityLabel={t("log.sessionEditor.group.size", { number })}
          rule={SESSION_GROUP_SIZE_RULE}
        />
        <View className="flex-row flex-wrap gap-x-6">
          {(["MOA", "MIL"] as const).map((unit) => (
            <Readout
              key={unit}
              tone="accent"
              value={measurement ? getSessionGroupAngle(measurement, unit).text : NO_VALUE}
              unit={unit}
            />
          ))}
        </View>
        <GroupMeasurement form={form} index={index} onAddPhotos={onAddPhotos} />
      </View>
    </View>
  );
};
