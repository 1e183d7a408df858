import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  FieldWithAction,
  NumberField,
  type NumberFieldProps,
  UnitButton,
} from "../../../../components";
import { type ReadingEntry, removeSelectedReading, VELOCITY_RULE } from "../../../../validation";

type Props = Pick<NumberFieldProps, "ref" | "error"> & {
  entry: ReadingEntry;
  onChange: (entry: ReadingEntry) => void;
  onCommit: () => void;
};

/** One input for every reading, so that the keyboard stays open between shots. */
export const ReadingInput = ({ entry, onChange, onCommit, ...fieldProps }: Props): ReactElement => {
  const { t } = useTranslation();
  const { unit, readings, pendingText, selectedIndex } = entry;
  const isNew = selectedIndex === undefined;
  const number = (selectedIndex ?? readings.length) + 1;

  return (
    <>
      <FieldWithAction
        action={{
          icon: isNew ? Plus : Check,
          accessibilityLabel: t(
            isNew ? "velocityStrings.editor.add" : "velocityStrings.editor.update",
          ),
          isRepeatable: true,
          onPress: onCommit,
        }}
      >
        <NumberField
          {...fieldProps}
          label={t("velocityStrings.editor.shot", { number })}
          hint={readings.length === 0 ? t("velocityStrings.editor.hint") : undefined}
          rule={VELOCITY_RULE}
          value={pendingText}
          onChange={(text) => onChange({ ...entry, pendingText: text })}
          submitBehavior={pendingText === "" ? "blurAndSubmit" : "submit"}
          onSubmitEditing={onCommit}
          accessory={
            <UnitButton
              fieldLabel={t("velocityStrings.readings.title")}
              unit={unit}
              onPress={() => onChange({ ...entry, unit: unit === "fps" ? "m/s" : "fps" })}
            />
          }
        />
      </FieldWithAction>
      {!isNew && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t("velocityStrings.editor.remove", { number })}
          onPress={() => onChange(removeSelectedReading(entry))}
        />
      )}
    </>
  );
};
