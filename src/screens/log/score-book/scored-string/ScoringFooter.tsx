import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { undoLastShot } from "../../../../analytics";
import { IconButton, PrimaryAction } from "../../../../components";
import type { ScoredString } from "../../../../validation";
import { useStringUpdate } from "./useStringUpdate";

type Props = { string: ScoredString };

export const ScoringFooter = ({ string }: Props): ReactElement => {
  const { t } = useTranslation();
  const updateString = useStringUpdate(string.id);
  const isEmpty = string.shots.length === 0;

  return (
    <>
      <IconButton
        icon={Undo2}
        accessibilityLabel={t("log.scoreBook.plot.undo")}
        isDisabled={isEmpty}
        onPress={() => updateString(undoLastShot)}
      />
      <PrimaryAction
        label={t("log.scoreBook.plot.finish")}
        isDisabled={isEmpty}
        onPress={() => updateString(() => ({ isFinished: true }))}
      />
    </>
  );
};
