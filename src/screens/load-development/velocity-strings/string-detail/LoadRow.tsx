import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { findRestorableVelocity } from "../../../../analytics";
import { ListRow, Notice } from "../../../../components";
import { useAppNavigation, useRecord } from "../../../../hooks";
import { formatQuantity, joinSummary } from "../../../../units";
import { describeLoadVelocity } from "./describeLoadVelocity";
import type { StringRecords } from "./stringRecords";

/** The string's load with the velocity that it uses, and what an undo would restore. */
export const LoadRow = ({ velocityString, load }: StringRecords): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rifle = useRecord("rifles", load.rifleId);
  const previous = findRestorableVelocity(load, velocityString);
  const isVelocityReplaced =
    previous && formatQuantity(previous.muzzleVelocity) !== formatQuantity(load.muzzleVelocity);

  return (
    <>
      <ListRow
        variant="hairline"
        title={load.name}
        detail={joinSummary([
          rifle?.name,
          t("velocityStrings.load.uses", { velocity: describeLoadVelocity(load) }),
        ])}
        onPress={() => navigation.navigate("LoadDetail", { loadId: load.id })}
      />
      {previous && (
        <Notice
          message={t("velocityStrings.load.undoHint", { velocity: describeLoadVelocity(previous) })}
        />
      )}
      {isVelocityReplaced && load.bcTruing && (
        <Notice tone="wind" message={t("velocityStrings.load.truedBc")} />
      )}
    </>
  );
};
