import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, NotesSection } from "../../../components";
import { useWriteOperation } from "../../../hooks";
import { clearImportSource } from "../../../services/storage";
import type { Load, Rifle } from "../../../validation";
import { ImportSourceCard } from "../ImportSourceCard";
import { LoadHistory } from "./LoadHistory";
import { LoadIdentityCard } from "./LoadIdentityCard";
import { LoadRecipe } from "./LoadRecipe";
import { ProjectileDetails } from "./ProjectileDetails";

type Props = {
  load: Load;
  rifle: Rifle;
  /** Actions at the end of the identity card. */
  children: ReactNode;
};

export const LoadSummary = ({ load, rifle, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const runWrite = useWriteOperation();

  return (
    <>
      <LoadIdentityCard load={load} rifle={rifle}>
        {children}
      </LoadIdentityCard>
      {load.importSource && (
        <ImportSourceCard {...load.importSource}>
          <Button
            variant="subtle"
            label={t("rifles.file.source.dismiss")}
            onPress={() => runWrite((database) => clearImportSource(database, load))}
          />
        </ImportSourceCard>
      )}
      <LoadRecipe load={load} />
      <NotesSection notes={load.notes ?? ""} />
      <LoadHistory load={load} />
      <ProjectileDetails load={load} />
    </>
  );
};
