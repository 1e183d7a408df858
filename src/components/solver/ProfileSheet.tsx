import List from "lucide-react-native/icons/list";
import Pencil from "lucide-react-native/icons/pencil";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { listProfiles } from "../../analytics";
import { useAppNavigation, useRecords, useWriteOperation } from "../../hooks";
import { describeLoad } from "../../services/reports";
import { selectLoad } from "../../services/storage";
import type { Profile } from "../../validation";
import { Button } from "../button/Button";
import { ListRow } from "../list-row/ListRow";
import { Sheet } from "../overlays/Sheet";
import { Text } from "../text/Text";
import { OffsetSwitch } from "./OffsetSwitch";

type Props = { profile: Profile; onClose: () => void };

/** Selects another load, and switches the offsets of the selected one. */
export const ProfileSheet = ({ profile, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useWriteOperation();
  const profiles = listProfiles({
    rifles: useRecords("rifles"),
    loads: useRecords("loads"),
    zeros: useRecords("zeros"),
  });
  const { offsets = [] } = profile.load;

  const closeAfter = (action: () => void) => (): void => {
    action();
    onClose();
  };

  return (
    <Sheet title={t("rifles.chooseLoad")} onClose={onClose}>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="subtle"
          icon={Pencil}
          label={t("rifles.editLoad")}
          onPress={closeAfter(() =>
            navigation.navigate("LoadEditor", {
              rifleId: profile.rifle.id,
              loadId: profile.load.id,
            }),
          )}
        />
        <Button
          className="flex-1"
          variant="subtle"
          icon={List}
          label={t("rifles.manage")}
          onPress={closeAfter(() => navigation.navigate("RifleList"))}
        />
      </View>
      {offsets.length > 0 && (
        <Text variant="caption" tone="muted">
          {t("solver.offsets.ofLoad", { load: profile.load.name })}
        </Text>
      )}
      {offsets.map((offset) => (
        <OffsetSwitch key={offset.id} load={profile.load} offset={offset} />
      ))}
      {profiles.map(({ rifle, load, zero }) => (
        <ListRow
          key={load.id}
          title={rifle.name}
          subtitle={load.name}
          detail={describeLoad(load, zero)}
          isSelected={load.id === profile.load.id}
          trailingIcon={load.id === profile.load.id ? SquareCheck : Square}
          onPress={closeAfter(() => runWrite((database) => selectLoad(database, load.id)))}
        />
      ))}
    </Sheet>
  );
};
