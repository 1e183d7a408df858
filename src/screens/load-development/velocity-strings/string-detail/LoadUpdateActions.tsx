import Check from "lucide-react-native/icons/check";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findRestorableVelocity } from "../../../../analytics";
import { Button, PrimaryAction } from "../../../../components";
import { useWriteOperation } from "../../../../hooks";
import { undoLoadUpdate } from "../../../../services/storage";
import type { StringRecords } from "./stringRecords";
import { useLoadUpdate } from "./useLoadUpdate";

export const LoadUpdateActions = ({ velocityString, load }: StringRecords): ReactElement => {
  const { t } = useTranslation();

  const runWrite = useWriteOperation();
  const { isVelocityInUse, applyVelocity } = useLoadUpdate({ velocityString, load });
  const previous = findRestorableVelocity(load, velocityString);

  return (
    <>
      {previous && (
        <Button
          className="min-w-28"
          icon={Undo2}
          label={t("velocityStrings.load.undo")}
          onPress={() => runWrite((database) => undoLoadUpdate(database, load, velocityString))}
        />
      )}
      <PrimaryAction
        icon={isVelocityInUse ? Check : undefined}
        label={t(isVelocityInUse ? "velocityStrings.load.inUse" : "velocityStrings.load.use")}
        isDisabled={isVelocityInUse}
        onPress={applyVelocity}
      />
    </>
  );
};
