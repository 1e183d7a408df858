import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../icon/Icon";
import { ListRow } from "../list-row/ListRow";
import { SectionHeader } from "../section-header/SectionHeader";
import { SOLVER_TOOL_GROUPS, SOLVER_TOOLS, type SolverToolRouteName } from "./solverTools";

/** The caller navigates, because the content of a sheet has no navigation context. */
type Props = { onSelect: (routeName: SolverToolRouteName) => void };

export const SolverToolList = ({ onSelect }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="gap-1">
      {SOLVER_TOOL_GROUPS.map((group) => (
        <View key={group}>
          <SectionHeader title={t(`solver.tools.groups.${group}`)} />
          {SOLVER_TOOLS.filter((tool) => tool.group === group).map(({ name, routeName, icon }) => (
            <ListRow
              key={name}
              variant="hairline"
              leading={<Icon icon={icon} />}
              title={t(`solver.${name}.title`)}
              detail={t(`solver.${name}.summary`)}
              onPress={() => onSelect(routeName)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};
