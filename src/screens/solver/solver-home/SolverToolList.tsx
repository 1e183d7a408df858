import Focus from "lucide-react-native/icons/focus";
import IdCard from "lucide-react-native/icons/id-card";
import ListTree from "lucide-react-native/icons/list-tree";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Orbit from "lucide-react-native/icons/orbit";
import PawPrint from "lucide-react-native/icons/paw-print";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, ListRow, SectionHeader } from "../../../components";
import { useAppNavigation } from "../../../hooks";

const TOOLS = [
  { name: "shotDetails", routeName: "ShotDetails", icon: ListTree },
  { name: "corrections", routeName: "OptionalCorrections", icon: Orbit },
  { name: "truing", routeName: "Truing", icon: Focus },
  { name: "reticle", routeName: "Reticle", icon: LocateFixed },
  { name: "huntingRange", routeName: "HuntingRange", icon: PawPrint },
  { name: "rangeCard", routeName: "RangeCard", icon: IdCard },
] as const;

export const SolverToolList = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="gap-2">
      <SectionHeader title={t("solver.toolsTitle")} />
      {TOOLS.map(({ name, routeName, icon }) => (
        <ListRow
          key={name}
          leading={<Icon icon={icon} />}
          title={t(`solver.${name}.title`)}
          detail={t(`solver.${name}.summary`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
};
