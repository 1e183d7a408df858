import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findLastZero, listRifleLoads } from "../../../analytics";
import { Badge, Button, ListRow, SectionHeader, Text } from "../../../components";
import { useAppNavigation, useRecords, useSelectedProfile } from "../../../hooks";
import { describeLoad } from "../../../services/reports";
import type { Rifle } from "../../../validation";

type Props = { rifle: Rifle };

export const RifleLoadList = ({ rifle }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const loads = listRifleLoads(useRecords("loads").values(), rifle.id);
  const zeros = useRecords("zeros");
  const selectedLoadId = useSelectedProfile()?.load.id;

  return (
    <>
      <SectionHeader title={t("rifles.loads")} />
      {loads.length === 0 && (
        <Text tone="muted">{t("rifles.noLoad.message", { rifle: rifle.name })}</Text>
      )}
      {loads.map((load) => (
        <ListRow
          key={load.id}
          title={load.name}
          detail={describeLoad(load, findLastZero(zeros.values(), load.id))}
          badge={load.id === selectedLoadId && <Badge tone="accent" label={t("rifles.inUse")} />}
          onPress={() => navigation.navigate("LoadDetail", { loadId: load.id })}
        />
      ))}
      <Button
        variant="subtle"
        icon={Plus}
        label={t("rifles.addLoad")}
        onPress={() => navigation.navigate("LoadEditor", { rifleId: rifle.id })}
      />
    </>
  );
};
