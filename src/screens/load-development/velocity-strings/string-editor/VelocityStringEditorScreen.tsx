import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeletedRecordScreen, NoProfileView, Screen } from "../../../../components";
import { useRecord, useSelectedProfile } from "../../../../hooks";
import type { ScreenProps } from "../../../../types";
import { VelocityStringEditor } from "./VelocityStringEditor";

export const VelocityStringEditorScreen = ({
  route,
}: ScreenProps<"VelocityStringEditor">): ReactElement => {
  const { t } = useTranslation();
  const { stringId, loadId, imported } = route.params ?? {};
  const velocityString = useRecord("velocityStrings", stringId);
  const requestedLoad = useRecord("loads", velocityString?.loadId ?? loadId);
  const selectedProfile = useSelectedProfile();
  const load = requestedLoad ?? selectedProfile?.load;
  const header = {
    title: t(stringId ? "velocityStrings.edit" : "velocityStrings.new"),
    helpArticleId: "velocityStringEditor",
  } as const;

  if (stringId && !velocityString) return <DeletedRecordScreen {...header} />;
  if (!load) {
    return (
      <Screen {...header}>
        <NoProfileView noRifleMessage={t("velocityStrings.editor.noRifle")} />
      </Screen>
    );
  }
  return (
    <VelocityStringEditor
      header={header}
      velocityString={velocityString}
      loadId={load.id}
      imported={imported}
    />
  );
};
