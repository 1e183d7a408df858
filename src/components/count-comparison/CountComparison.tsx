import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CONTENT_NAMES, type ContentCounts } from "../../services/storage";
import { type TableColumn, TableHeader, TableRow } from "../table/Table";

type Props = {
  currentCounts: Partial<ContentCounts>;
  replacementTitle: string;
  replacementCounts: Partial<ContentCounts>;
};

/** The data on the device beside the data that would replace it. A row of zeros is left out. */
export const CountComparison = ({
  currentCounts,
  replacementTitle,
  replacementCounts,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const columns: TableColumn[] = [
    { title: "", flex: 2 },
    { title: t("backup.currentColumn"), tone: "muted" },
    { title: replacementTitle, tone: "accent" },
  ];

  return (
    <View>
      <TableHeader columns={columns} />
      {CONTENT_NAMES.filter((name) => currentCounts[name] || replacementCounts[name]).map(
        (name) => (
          <TableRow
            key={name}
            columns={columns}
            cells={[
              t(`backup.sections.${name}`),
              String(currentCounts[name]),
              String(replacementCounts[name]),
            ]}
          />
        ),
      )}
    </View>
  );
};
