import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, DeleteRecordButton, FieldRow } from "../../../../components";
import { useAppNavigation } from "../../../../hooks";
import { deleteScoredString } from "../../../../services/storage";
import type { ScoredString } from "../../../../validation";

type Props = { string: ScoredString };

export const StringActions = ({ string }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, sessionId, shots } = string;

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
            icon={Plus}
            label={t("log.scoreBook.finished.next")}
            onPress={() => navigation.replace("NewScoredString", { sessionId })}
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
