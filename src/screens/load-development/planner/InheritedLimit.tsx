import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton, Notice } from "../../../components";
import { useOverlays, useWriteOperation } from "../../../hooks";
import { removeRetainedLimit } from "../../../services/storage";
import { formatQuantity } from "../../../units";
import { type ExceededLimit, formatChargeLimit } from "../../../validation";

/** A deleted test cannot be corrected, so a limit that it left can be removed here. */
export const InheritedLimit = (limit: ExceededLimit): ReactElement => {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  const runWrite = useWriteOperation();
  const { kind, weight, sourceTest } = limit;
  const message = t(`loadDevelopment.limits.${kind}.planNote`, { limit: formatChargeLimit(limit) });

  const confirmRemoval = async (testId: string): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: TriangleAlert,
      title: t("loadDevelopment.limits.removal.question"),
      message: `${message}\n${t("loadDevelopment.limits.removal.message")}`,
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) runWrite((database) => removeRetainedLimit(database, testId, kind));
  };

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Notice tone={kind === "pressure" ? "wind" : "muted"} message={message} />
      </View>
      {sourceTest?.isDeleted && (
        <IconButton
          icon={Trash}
          accessibilityLabel={t("loadDevelopment.limits.removal.label", {
            limit: formatQuantity(weight),
          })}
          onPress={() => confirmRemoval(sourceTest.testId)}
        />
      )}
    </View>
  );
};
