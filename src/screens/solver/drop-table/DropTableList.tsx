import type { FlashListRef } from "@shopify/flash-list";
import IdCard from "lucide-react-native/icons/id-card";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  ExportCsvButton,
  RecyclingList,
  type TableColumn,
  TableHeader,
  TableRow,
  TargetPastRangeNotice,
  Text,
} from "../../../components";
import {
  type SolverSetup,
  useAppNavigation,
  useDisplayUnits,
  useFlightLimits,
} from "../../../hooks";
import {
  describeRowTurns,
  formatDropTableRow,
  listDropTableHeadings,
} from "../../../services/reports";
import { createDropTableCsv } from "../../../services/spreadsheet";
import { type CorrectionUnit, formatDistance } from "../../../units";
import type { TableRange } from "../../../validation";
import { type DropTableItem, listDropTableItems } from "./listDropTableItems";

/** Each share is about the character count of the column's longest cell, such as "U 162.1". */
const COLUMN_STYLES: Partial<TableColumn>[] = [
  { flex: 5.2 },
  { flex: 7.3, tone: "accent" },
  { flex: 6.8, tone: "wind" },
  { flex: 4.7 },
  { flex: 5.4 },
];

type Props = {
  setup: SolverSetup;
  tableRange: TableRange;
  correctionUnit: CorrectionUnit;
  footer: ReactNode;
};

export const DropTableList = ({
  setup,
  tableRange,
  correctionUnit,
  footer,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const limits = useFlightLimits(setup);
  const items = listDropTableItems(setup, tableRange, limits);
  const rows = items.flatMap((item) => (item.type === "row" ? item.row : []));
  const listRef = useRef<FlashListRef<DropTableItem>>(null);

  const scrollToTarget = (): void => {
    const index = items.findIndex((item) => item.type === "row" && item.isTarget);
    if (index !== -1)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  };

  const distanceUnit = setup.input.distance.unit;
  const format = { rifle: setup.profile.rifle, distanceUnit, correctionUnit, units };
  const columns = listDropTableHeadings(format).map((heading, index) => ({
    ...heading,
    ...COLUMN_STYLES[index],
  }));

  const renderItem = ({ item }: { item: DropTableItem }): ReactElement =>
    item.type === "row" ? (
      <TableRow
        columns={columns}
        cells={formatDropTableRow(item.row, format)}
        note={describeRowTurns(item.row, format.rifle)}
        highlight={item.isTarget ? "inverse" : "none"}
      />
    ) : (
      <View className="border-b border-border/50 bg-surface py-0.5">
        <Text variant="caption" tone="muted" className="text-center">
          {t(`solver.table.markers.${item.type}`, {
            distance: formatDistance(item.distanceM, distanceUnit),
          })}
        </Text>
      </View>
    );

  return (
    <View className="flex-1">
      <TableHeader columns={columns} />

      <RecyclingList
        // A new range opens at the target's row again, or at the top if it lacks that row.
        key={`${tableRange.step}/${tableRange.maximum}`}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        onLoad={scrollToTarget}
        ListFooterComponent={
          <View className="gap-3 py-3">
            <TargetPastRangeNotice target={setup.input.distance} maximum={tableRange.maximum} />
            {footer}
            <Button
              icon={IdCard}
              label={t("solver.table.printCard")}
              onPress={() => navigation.navigate("RangeCard")}
            />
            <ExportCsvButton createTable={() => createDropTableCsv(setup, rows, format)} />
          </View>
        }
      />
    </View>
  );
};
