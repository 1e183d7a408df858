import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listLayerMarks, type MeasurementSetup } from "../../analytics";
import { Button } from "../button/Button";
import { IconButton } from "../button/IconButton";
import type { MarkEditing } from "./useMarkEditing";

type Props = { setup: MeasurementSetup; editing: MarkEditing; onSubmit: () => void };

export const MeasurementFooter = ({ setup, editing, onSubmit }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, selection } = editing;
  // An aim point can only be moved: a stored group without one could not follow a new scale.
  const removableMark = listLayerMarks(setup, draft.marks, selection).find(
    ({ step, index }) => step !== "aim" && index === selection.index,
  );

  return (
    <>
      <IconButton
        icon={Undo}
        accessibilityLabel={t("loadDevelopment.recording.undo")}
        isDisabled={!editing.canUndo}
        isRepeatable
        onPress={editing.undoChange}
      />
      <IconButton
        icon={Trash}
        accessibilityLabel={t("photoMeasurement.removeMark")}
        isDisabled={!removableMark}
        onPress={() => removableMark && editing.deleteMark(removableMark)}
      />
      <Button
        className="flex-1"
        variant="primary"
        label={t(selection.step === "holes" ? "common.save" : "common.next")}
        onPress={onSubmit}
      />
    </>
  );
};
