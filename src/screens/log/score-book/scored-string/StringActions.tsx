import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, DeleteRecordButton, FieldRow } from "../../../../components";
import { useAppNavigation } from "../../../../hooks";
import { deleteScoredString } from "../../../../services/storage";
import type { ScoredString } from "../../../../validation";
import { useStringUpdate } from "./useStringUpdate";

type Props = { string: ScoredString };

export const StringActions = ({ string }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, shots } = string;
  const updateString = useStringUpdate(id);

  return (
    <>
      <FieldRow>
        <Button
          variant="subtle"
          icon={Pencil}
          label={t("log.scoreBook.editor.editTitle")}
          onPress={() => navigation.navigate("ScoredStringEditor", { stringId: id })}
        />
        {string.isFinished && (
          <Button
            variant="subtle"
            icon={RotateCcw}
            label={t("log.scoreBook.finished.reopen")}
            onPress={() => updateString(() => ({ isFinished: false }))}
          />
        )}
      </FieldRow>
      <DeleteRecordButton
        collection="scoredStrings"
        id={id}
        label={t("log.scoreBook.deletion.label")}
        question={t("log.scoreBook.deletion.question")}
        describeScope={() =>
          t("log.scoreBook.deletion.message", {
            shots: t("log.scoreBook.shotCount", { count: shots.length }),
          })
        }
        deleteData={(database) => deleteScoredString(database, string)}
      />
    </>
  );
};
