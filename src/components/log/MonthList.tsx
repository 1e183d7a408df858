import { FlashList } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { type ReactElement, useCallback, useMemo } from "react";
import { View } from "react-native";

import { isLogMonth, listMonthItems, type LogRecord, type MonthItem } from "../../analytics";
import { useScrollReset } from "../../hooks/useScrollReset";
import { SectionHeader } from "../section-header/SectionHeader";

type Props<Entry> = {
  /** Newest first. */
  records: readonly Entry[];
  /** The totals in the header of a month. */
  describeMonth: (records: Entry[]) => string;
  renderRecord: (record: Entry) => ReactElement;
  /** The list returns to its first row when this changes. */
  scrollResetKey?: string;
};

const getItemKey = (item: MonthItem<LogRecord>): string => item.id;
const getItemType = (item: MonthItem<LogRecord>): string => (isLogMonth(item) ? "month" : "record");

export const MonthList = <Entry extends LogRecord>({
  records,
  describeMonth,
  renderRecord,
  scrollResetKey,
}: Props<Entry>): ReactElement => {
  const items = useMemo(() => listMonthItems(records), [records]);
  const listRef = useScrollReset<MonthItem<Entry>>(scrollResetKey);

  const renderItem = useCallback(
    ({ item }: { item: MonthItem<Entry> }) => (
      <View className="pb-3">
        {isLogMonth(item) ? (
          <SectionHeader
            title={format(item.id, "MMMM yyyy")}
            detail={describeMonth(item.records)}
          />
        ) : (
          renderRecord(item)
        )}
      </View>
    ),
    [describeMonth, renderRecord],
  );

  return (
    <View className="-mt-2 flex-1">
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        // Otherwise a record that is added at the top lands above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
};
