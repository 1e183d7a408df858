import { useState } from "react";

import { useServices } from "./useServices";

/** The id that an editor saves under. It is stable, so that a retried save adds no second record. */
export const useRecordId = (existingId: string | undefined): string => {
  const { createId } = useServices();
  const [recordId] = useState(() => existingId ?? createId());
  return recordId;
};
