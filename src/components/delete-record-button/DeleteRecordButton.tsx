import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation, useDatabase, useOverlays, useWriteOperation } from "../../hooks";
import {
  type CollectionName,
  type Database,
  deleteRecord,
  type DeletionScope,
  findDeletionScope,
} from "../../services/storage";
import { Button } from "../button/Button";

type Props = {
  collection: CollectionName;
  id: string;
  label: string;
  /** The title of the confirmation. */
  question: string;
  /** The message of the confirmation, which names what goes with the record. */
  describeScope: (scope: DeletionScope) => string;
  /** For a deletion that also changes other records. */
  deleteData?: (database: Database) => void;
  /** Called before the screen is left. An editor releases its discard guard here. */
  onDeleted?: () => void;
};

/** The last element of a detail screen: asks, deletes the record and leaves the screen. */
export const DeleteRecordButton = ({
  collection,
  id,
  label,
  question,
  describeScope,
  deleteData,
  onDeleted,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const database = useDatabase();
  const { showDialog } = useOverlays();
  const runWrite = useWriteOperation();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: question,
      message: describeScope(findDeletionScope(database, collection, id)),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed || !runWrite(deleteData ?? (() => deleteRecord(database, collection, id))))
      return;

    onDeleted?.();
    navigation.goBack();
  };

  return (
    <Button
      className="mt-6"
      variant="destructive"
      icon={Trash}
      label={label}
      onPress={confirmDeletion}
    />
  );
};
