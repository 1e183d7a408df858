import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findGroupLayer, type MeasurementSetup } from "../../analytics";
import { IconButton } from "../button/IconButton";
import { Text } from "../text/Text";
import type { MarkEditing } from "./useMarkEditing";

type Props = {
  setup: MeasurementSetup;
  editing: MarkEditing;
  groupKind: "charge" | "variant" | "group";
};

export const GroupSwitcher = ({ setup, editing, groupKind: context }: Props): ReactElement => {
  const { t } = useTranslation();
  const { groupIndex } = editing.selection;
  const total = setup.groups.length;
  const { name } = setup.groups[groupIndex];
  const position = t("loadDevelopment.recording.position", {
    number: groupIndex + 1,
    total,
    context,
  });

  const moveSelection = (offset: number): void =>
    editing.setSelection(
      findGroupLayer(setup, editing.draft.marks, (groupIndex + total + offset) % total),
    );

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t("loadDevelopment.recording.previous", { context })}
        isDisabled={total === 1}
        isRepeatable
        onPress={() => moveSelection(-1)}
      />
      <View accessible aria-live="polite" className="flex-1 items-center">
        <Text variant="strongCaption" tone="muted">
          {position}
        </Text>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t("loadDevelopment.recording.next", { context })}
        isDisabled={total === 1}
        isRepeatable
        onPress={() => moveSelection(1)}
      />
    </View>
  );
};
