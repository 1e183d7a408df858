import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, PrimaryAction } from "../../../../components";
import { useAppNavigation } from "../../../../hooks";

export const StringListActions = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <Button
        className="min-w-28"
        icon={FileUp}
        label={t("velocityStrings.list.import")}
        onPress={() => navigation.navigate("VelocityStringImport")}
      />
      <PrimaryAction
        icon={Plus}
        label={t("velocityStrings.new")}
        onPress={() => navigation.navigate("VelocityStringEditor")}
      />
    </>
  );
};
