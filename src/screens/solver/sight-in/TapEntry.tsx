import Undo from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, type MarkerMove } from "../../../components";
import { useServices } from "../../../hooks";
import type { Impact } from "../../../validation";
import { SightInCanvas } from "./SightInCanvas";
import type { GroupEntryProps } from "./sightInProps";

export const TapEntry = ({ form, target }: GroupEntryProps): ReactElement => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const impacts = useWatch({ control: form.control, name: "group.impacts" });

  const setImpacts = (newImpacts: Impact[]): void => {
    form.setValue("group.impacts", newImpacts);
    haptics.playTick();
  };
  const moveImpact = (move: MarkerMove): void =>
    setImpacts(impacts.map((impact, index) => (index === move.id ? move.impact : impact)));

  return (
    <View>
      <SightInCanvas
        target={target}
        impacts={impacts}
        onAdd={(impact) => setImpacts([...impacts, impact])}
        onMove={moveImpact}
      />
      <View className="absolute right-0 top-0 border-2 border-border bg-background">
        <IconButton
          icon={Undo}
          hasBorder={false}
          accessibilityLabel={t("solver.sightIn.undo")}
          isDisabled={impacts.length === 0}
          isRepeatable
          onPress={() => setImpacts(impacts.slice(0, -1))}
        />
      </View>
    </View>
  );
};
