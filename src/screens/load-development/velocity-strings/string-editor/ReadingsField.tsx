import Gauge from "lucide-react-native/icons/gauge";
import { type ReactElement, useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, SectionHeader } from "../../../../components";
import { useAppNavigation } from "../../../../hooks";
import {
  commitPendingText,
  type ReadingEntry,
  type VelocityStringForm,
} from "../../../../validation";
import { ReadingGrid } from "../ReadingGrid";
import { ReadingInput } from "./ReadingInput";

/** The `entry` of the form in the enclosing `FormProvider`. */
export const ReadingsField = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    field: { value: entry, onChange, ref },
    fieldState,
  } = useController<VelocityStringForm, "entry">({ name: "entry" });
  const { setFocus } = useFormContext<VelocityStringForm>();
  const [commitError, setCommitError] = useState<string>();
  const { unit, readings, selectedIndex } = entry;

  const changeEntry = (newEntry: ReadingEntry): void => {
    setCommitError(undefined);
    onChange(newEntry);
  };

  /** Commits the typed text, and then opens the reading at `nextIndex` or a new one. */
  const commitText = (nextIndex?: number): void => {
    const { value, error } = commitPendingText(entry);
    if (error !== undefined) setCommitError(error);
    else if (nextIndex === undefined) changeEntry(value);
    else
      changeEntry({
        ...value,
        selectedIndex: nextIndex,
        pendingText: value.readings[nextIndex].text,
      });
  };

  const toggleSelection = (index: number): void => {
    commitText(index === selectedIndex ? undefined : index);
    // The focus scrolls the input into view from the end of a long grid.
    setFocus("entry");
  };

  return (
    <>
      <SectionHeader
        title={t("velocityStrings.readings.title")}
        detail={readings.length > 0 ? t("velocityStrings.editor.legend") : undefined}
      />
      <ReadingInput
        ref={ref}
        entry={entry}
        error={commitError ?? fieldState.error?.message}
        onChange={changeEntry}
        onCommit={() => commitText()}
      />
      {readings.length > 0 ? (
        <ReadingGrid
          readings={readings.map(({ text, isExcluded }) => ({
            velocity: { text, unit },
            isExcluded,
          }))}
          selectedIndex={selectedIndex}
          pressHint={t("velocityStrings.editor.correctHint")}
          onPress={toggleSelection}
        />
      ) : (
        <Button
          variant="subtle"
          icon={Gauge}
          label={t("chronograph.open")}
          onPress={() => navigation.navigate("VelocityStringImport", { returnsToEditor: true })}
        />
      )}
    </>
  );
};
