import type { LucideIcon } from "lucide-react-native";
import FileUp from "lucide-react-native/icons/file-up";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { HelpArticleId } from "../../i18n";
import { PrimaryAction } from "../button/PrimaryAction";
import { MessageCard } from "../message-card/MessageCard";
import { Screen } from "../screen/Screen";
import { RefusalCard } from "./RefusalCard";

export type FileStepProps = { isBusy?: boolean; errorMessage?: string; onChoose: () => void };

type Props = FileStepProps & {
  /** The group of translations that holds `title` and `file`. */
  keyPrefix: "chronograph" | "log.sessionImport" | "log.shotMarker";
  helpArticleId: HelpArticleId;
  icon: LucideIcon;
  /** Describes the files that the import accepts. */
  children: ReactNode;
};

/** The first screen of a table import. A refusal replaces its introduction. */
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

  return (
    <Screen
      title={t(`${keyPrefix}.title`)}
      helpArticleId={helpArticleId}
      footer={
        <PrimaryAction
          icon={FileUp}
          label={t(`${keyPrefix}.file.${isBusy ? "reading" : "choose"}`)}
          isBusy={isBusy}
          onPress={onChoose}
        />
      }
    >
      {errorMessage === undefined ? (
        <MessageCard
          icon={icon}
          title={t(`${keyPrefix}.file.title`)}
          message={t(`${keyPrefix}.file.message`)}
        />
      ) : (
        <RefusalCard title={t(`${keyPrefix}.file.refused`)} message={errorMessage} />
      )}
      {children}
    </Screen>
  );
};
