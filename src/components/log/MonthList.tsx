import type { FlashListRef } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { isLogMonth, listMonthItems, type LogRecord, type MonthItem } from "../../analytics";
import { useAppNavigation } from "../../hooks";
import { RecyclingList } from "../recycling-list/RecyclingList";
import { SectionHeader } from "../section-header/SectionHeader";

/** FlashList lays out all of its items on each change, so it gets more only as the user scrolls. */
const INITIAL_RECORD_COUNT = 20;

type Props<Entry> = {
  /** Newest first. */
  records: readonly Entry[];
  /** The totals in the header of a month. */
  describeMonth: (records: Entry[]) => string;
  renderRecord: (record: Entry) => ReactElement;
  /** The list returns to its first row when this changes. */
  resetKey?: string;
};

const getItemKey = (item: MonthItem<LogRecord>): string => item.id;
const getItemType = (item: MonthItem<LogRecord>): string => (isLogMonth(item) ? "month" : "record");

export const MonthList = <Entry extends LogRecord>({
  records,
  describeMonth,
  renderRecord,
  resetKey,
}: Props<Entry>): ReactElement => {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<MonthItem<Entry>>>(null);
  const [extent, setExtent] = useState({ resetKey, recordCount: INITIAL_RECORD_COUNT });
  if (extent.resetKey !== resetKey) setExtent({ resetKey, recordCount: INITIAL_RECORD_COUNT });
  const { recordCount } = extent;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  // The rows of a covered screen can measure no height, which would extend the list repeatedly.
  const extendList = (): void => {
    if (navigation.isFocused() && recordCount < records.length) {
      setExtent({ resetKey, recordCount: 2 * recordCount });
    }
  };

  const renderItem = ({ item }: { item: MonthItem<Entry> }): ReactElement => (
    <View className="pb-3">
      {isLogMonth(item) ? (
        <SectionHeader title={format(item.id, "MMMM yyyy")} detail={describeMonth(item.records)} />
      ) : (
        renderRecord(item)
      )}
    </View>
  );

  return (
    <View className="-mt-2 flex-1">
      <RecyclingList
        ref={listRef}
        data={listMonthItems(records, recordCount)}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        onEndReached={extendList}
        onEndReachedThreshold={1}
      />
    </View>
  );
};
