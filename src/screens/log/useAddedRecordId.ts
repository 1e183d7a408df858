import { useEffect, useEffectEvent, useState } from "react";

import { useRecords } from "../../hooks";
import type { CollectionName, RecordTypes } from "../../services/storage";

/** The id of the record last added to `collection` since mounting. `onAdd` is called once for each. */
export const useAddedRecordId = <Name extends CollectionName>(
  collection: Name,
  onAdd: (record: RecordTypes[Name]) => void,
): string | undefined => {
  const records = useRecords(collection);
  const [previousRecords, setPreviousRecords] = useState(records);
  const [addedRecord, setAddedRecord] = useState<RecordTypes[Name]>();
  const handleAddition = useEffectEvent(onAdd);

  if (records !== previousRecords) {
    setPreviousRecords(records);
    if (records.size === previousRecords.size + 1) {
      setAddedRecord([...records.values()].find(({ id }) => !previousRecords.has(id)));
    }
  }

  useEffect(() => {
    if (addedRecord) handleAddition(addedRecord);
  }, [addedRecord]);

  return addedRecord?.id;
};
