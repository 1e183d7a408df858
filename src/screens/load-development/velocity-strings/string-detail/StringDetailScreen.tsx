import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { measureString } from "../../../../analytics";
import {
  Button,
  DeletedRecordScreen,
  DeleteRecordButton,
  ExportCsvButton,
  formatStringDay,
  NotesSection,
  Screen,
} from "../../../../components";
import { useAppNavigation, useDisplayUnits, useRecord } from "../../../../hooks";
import { createVelocityStringCsv } from "../../../../services/spreadsheet";
import type { ScreenProps } from "../../../../types";
import { LoadRow } from "./LoadRow";
import { LoadUpdateActions } from "./LoadUpdateActions";
import { ReadingSection } from "./ReadingSection";
import { ShotChart } from "./ShotChart";
import { StringSummary } from "./StringSummary";
import { TemperatureSection } from "./TemperatureSection";

export const StringDetailScreen = ({ route }: ScreenProps<"VelocityString">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const units = useDisplayUnits();
  const { stringId } = route.params;
  const velocityString = useRecord("velocityStrings", stringId);
  const load = useRecord("loads", velocityString?.loadId);
  const header = { title: t("velocityStrings.title"), helpArticleId: "velocityString" } as const;
  if (!velocityString || !load) return <DeletedRecordScreen {...header} />;

  const records = { velocityString, load };
  const measurement = measureString(velocityString);

  return (
    <Screen {...header} footer={<LoadUpdateActions {...records} />}>
      <StringSummary {...records} measurement={measurement} />
      <LoadRow {...records} />
      <ShotChart readings={velocityString.readings} measurement={measurement} />
      {load.projectile === "bullet" && <TemperatureSection {...records} />}
      <ReadingSection velocityString={velocityString} />
      <NotesSection notes={velocityString.note} />
      <Button
        className="mt-3"
        icon={Pencil}
        label={t("velocityStrings.edit")}
        onPress={() => navigation.navigate("VelocityStringEditor", { stringId })}
      />
      <ExportCsvButton
        createTable={() => createVelocityStringCsv(velocityString, load.name, units)}
      />
      <DeleteRecordButton
        collection="velocityStrings"
        id={stringId}
        label={t("velocityStrings.delete.label")}
        question={t("velocityStrings.delete.question")}
        describeScope={() =>
          t("velocityStrings.delete.message", {
            day: formatStringDay(velocityString),
            total: velocityString.readings.length,
          })
        }
      />
    </Screen>
  );
};
