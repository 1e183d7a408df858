import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, SectionHeader, Text } from "../../../../components";
import { MAXIMUM_STAGE_TARGET_COUNT } from "../../../../validation";
import { TargetEditorRow } from "./TargetEditorRow";
import { useTargetList } from "./useTargetList";

type Props = { isNewStage: boolean };

export const TargetsSection = ({ isNewStage }: Props): ReactElement => {
  const { t } = useTranslation();
  const targetList = useTargetList();
  const { rowIds, isFull, addTarget } = targetList;

  return (
    <>
      <SectionHeader
        title={t("solver.stages.editor.targets")}
        detail={t("solver.stages.editor.count", {
          count: rowIds.length,
          maximum: MAXIMUM_STAGE_TARGET_COUNT,
        })}
      />
      <Text variant="caption" tone="muted">
        {t("solver.stages.editor.hint")}
      </Text>
      {rowIds.map((rowId, index) => (
        <TargetEditorRow
          key={rowId}
          index={index}
          targetList={targetList}
          autoFocus={isNewStage && index === 0}
        />
      ))}
      {!isFull && (
        <Button
          variant="subtle"
          icon={Plus}
          label={t("solver.stages.editor.addTarget")}
          onPress={addTarget}
        />
      )}
    </>
  );
};
