import type { ReactElement } from "react";

import type { FieldEntryFilter } from "../../../analytics";
import { Text } from "../../../components";
import { useRecord } from "../../../hooks";
import { describeEntryFilter } from "../../../services/reports/log";

type Props = { filter: FieldEntryFilter };

export const FilterSummary = ({ filter }: Props): ReactElement | null => {
  const summary = describeEntryFilter(filter, useRecord("venues", filter.venueId)?.name);
  if (summary === "") return null;

  return (
    <Text variant="caption" tone="wind">
      {summary}
    </Text>
  );
};
