import type { LucideIcon } from "lucide-react-native";
import FileUp from "lucide-react-native/icons/file-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FileStepProps } from "../../hooks";
import type { HelpArticleId } from "../../i18n";
import { PrimaryAction } from "../button/PrimaryAction";
import { EmptyView } from "../empty-view/EmptyView";
import { MessageCard } from "../message-card/MessageCard";
import { Screen } from "../screen/Screen";

type Props = FileStepProps & {
  /** The group of translations that holds `title`, `file.title` and `file.message`. */
  keyPrefix: "chronograph" | "log.sessionImport" | "log.shotMarker" | "rifles.file.import";
  helpArticleId: HelpArticleId;
  icon: LucideIcon;
  /** Describes the files that the import accepts. */
  children?: ReactNode;
};

/** The first screen of an import. A refusal replaces its introduction. */
export const ImportFileStep = ({
  keyPrefix,
  helpArticleId,
  icon,
  isBusy,
  errorMessage,
  onChoose,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const Introduction = children ? MessageCard : EmptyView;

  return (
    <Screen
      title={t(`${keyPrefix}.title`)}
      helpArticleId={helpArticleId}
      footer={
        <PrimaryAction
          icon={FileUp}
          label={t(isBusy ? "tables.file.reading" : "tables.file.choose")}
          isBusy={isBusy}
          onPress={onChoose}
        />
      }
    >
      {errorMessage === undefined ? (
        <Introduction
          icon={icon}
          title={t(`${keyPrefix}.file.title`)}
          message={t(`${keyPrefix}.file.message`)}
        />
      ) : (
        <View role="alert">
          <MessageCard
            isWarning
            icon={TriangleAlert}
            title={t("tables.file.refused")}
            message={errorMessage}
          />
        </View>
      )}
      {children}
    </Screen>
  );
};
