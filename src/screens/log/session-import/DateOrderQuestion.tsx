import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MessageCard, SegmentedControl } from "../../../components";
import { addDefaultTime, type DateOrder, type DateReadings } from "../../../services/spreadsheet";
import { formatDay } from "../../../units";

type Props = {
  date: DateReadings;
  order: DateOrder | undefined;
  onChange: (order: DateOrder) => void;
};

/** No order is preselected: the file may come from another region than the phone's. */
export const DateOrderQuestion = ({ date, order, onChange }: Props): ReactElement => {
  const { t } = useTranslation();

  return (
    <MessageCard
      icon={CalendarSearch}
      isWarning={!order}
      title={t("log.sessionImport.dateOrder.title")}
      message={t("log.sessionImport.dateOrder.message", { text: date.text })}
    >
      <SegmentedControl
        accessibilityLabel={t("log.sessionImport.dateOrder.title")}
        labelVariant="strong"
        variant="tinted"
        options={date.readings.map((reading) => ({
          value: reading.order,
          label: formatDay(addDefaultTime(reading.day)),
        }))}
        value={order}
        onChange={onChange}
      />
    </MessageCard>
  );
};
