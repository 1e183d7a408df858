import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconButton, Notice, OffsetSwitch, SectionHeader } from "../../../components";
import { useAppNavigation } from "../../../hooks";
import { type Load, MAXIMUM_OFFSET_COUNT } from "../../../validation";

type Props = { load: Load };

export const OffsetSection = ({ load }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { offsets = [] } = load;

  const openEditor = (offsetId?: string): void =>
    navigation.navigate("OffsetEditor", { loadId: load.id, offsetId });

  return (
    <>
      <SectionHeader title={t("solver.offsets.title")} />
      {offsets.length === 0 && <Notice message={t("solver.offsets.empty")} />}
      {offsets.map((offset) => (
        <View key={offset.id} className="flex-row items-center gap-2">
          <View className="flex-1">
            <OffsetSwitch load={load} offset={offset} />
          </View>
          <IconButton
            icon={Pencil}
            accessibilityLabel={t("solver.offsets.editNamed", { name: offset.name })}
            onPress={() => openEditor(offset.id)}
          />
        </View>
      ))}
      {offsets.length < MAXIMUM_OFFSET_COUNT ? (
        <Button
          variant="subtle"
          icon={Plus}
          label={t("solver.offsets.add")}
          onPress={() => openEditor()}
        />
      ) : (
        <Notice message={t("solver.offsets.full", { maximum: MAXIMUM_OFFSET_COUNT })} />
      )}
    </>
  );
};
