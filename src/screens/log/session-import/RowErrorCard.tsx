import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MessageCard, Text } from "../../../components";
import type { RowError } from "../../../services/spreadsheet";
import { PagedList } from "./PagedList";
import { truncateCellText } from "./truncateCellText";

type Props = { rowErrors: RowError[] };

export const RowErrorCard = ({ rowErrors }: Props): ReactElement => {
  const { t } = useTranslation();

  const renderError = ({
    sheetName = "",
    rowNumber,
    code,
    text = "",
    limit = 0,
  }: RowError): ReactElement => (
    <View accessible className="border-t border-border/50 py-2">
      <Text variant="strong">
        {t(`log.sessionImport.rowErrors.${sheetName ? "sheetRow" : "row"}`, {
          sheetName,
          rowNumber,
        })}
      </Text>
      <Text variant="caption">
        {t(`log.sessionImport.rowErrors.${code}`, { text: truncateCellText(text), limit })}
      </Text>
    </View>
  );

  return (
    <MessageCard
      isWarning
      icon={TriangleAlert}
      title={t("log.sessionImport.rowErrors.title", { count: rowErrors.length })}
      message={t("log.sessionImport.rowErrors.message")}
    >
      <PagedList items={rowErrors} initialCount={3} renderItem={renderError} />
    </MessageCard>
  );
};
