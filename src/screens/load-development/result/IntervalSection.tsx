import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LoadTestRecords } from "../../../analytics";
import {
  Notice,
  SectionHeader,
  type TableColumn,
  TableHeader,
  TableRow,
} from "../../../components";
import { useDisplayUnits, useIsCompactLayout } from "../../../hooks";
import { createIntervalTable } from "../../../services/reports";

const COLUMN_FLEXES = [6, 4.5, 10, 7, 10];
/** A longer interval would touch the estimate beside it. */
const MAXIMUM_INLINE_CHARACTER_COUNT = 8;

/** Each interval goes under its estimate. */
const stackIntervals = ([weight, ...texts]: readonly string[]): string[] => [
  weight,
  texts.slice(0, 2).join("\n"),
  texts.slice(2).join("\n"),
];

const stackHeadings = ([weight, deviation, interval, meanRadius]: TableColumn[]): TableColumn[] => [
  { ...weight, flex: 0.6 },
  ...[
    { ...deviation, flex: 0.9 },
    { ...meanRadius, flex: 1.2 },
  ].map((column) => ({
    ...column,
    title: `${column.title}\n${interval.title}`,
  })),
];

export const IntervalSection = (records: LoadTestRecords): ReactElement | null => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { headings, rows, note } = createIntervalTable(records, useDisplayUnits());
  if (rows.length === 0) return null;

  const isStacked =
    isCompact ||
    rows.some(({ cells }) => cells.some(({ length }) => length > MAXIMUM_INLINE_CHARACTER_COUNT));
  const columns = isStacked
    ? stackHeadings(headings)
    : headings.map((heading, index) => ({ ...heading, flex: COLUMN_FLEXES[index] }));
  return (
    <>
      <SectionHeader title={t("statistics.title")} />
      <View>
        <TableHeader columns={columns} />
        {rows.map(({ chargeId, cells, isSuggested }) => (
          <TableRow
            key={chargeId}
            columns={columns}
            cells={isStacked ? stackIntervals(cells) : cells}
            highlight={isSuggested ? "tint" : "none"}
          />
        ))}
      </View>
      <Notice message={note} />
    </>
  );
};
