import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createIntervalTable, type LoadTestRecords } from "../../../analytics";
import { Notice, SectionHeader, TableHeader, TableRow } from "../../../components";
import { useDisplayUnits } from "../../../hooks";

const COLUMN_FLEXES = [6, 4.5, 10, 7, 10];

export const IntervalSection = ({ charges }: LoadTestRecords): ReactElement | null => {
  const { t } = useTranslation();
  const { headings, rows } = createIntervalTable(charges, useDisplayUnits());
  if (rows.length === 0) return null;

  const columns = headings.map((heading, index) => ({ ...heading, flex: COLUMN_FLEXES[index] }));
  return (
    <>
      <SectionHeader title={t("statistics.title")} />
      <View>
        <TableHeader columns={columns} />
        {rows.map(({ chargeId, cells, isInNode }) => (
          <TableRow
            key={chargeId}
            columns={columns}
            cells={cells}
            highlight={isInNode ? "tint" : "none"}
          />
        ))}
      </View>
      <Notice message={t("statistics.intervalNote")} />
    </>
  );
};
