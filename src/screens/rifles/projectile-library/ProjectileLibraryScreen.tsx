import Package from "lucide-react-native/icons/package";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Screen, SearchField } from "../../../components";
import { useAppNavigation, useIsCompactLayout } from "../../../hooks";
import type { ScreenProps } from "../../../types";
import { useReturnToLoadEditor } from "../useReturnToLoadEditor";
import { ProjectileResults } from "./ProjectileResults";

export const ProjectileLibraryScreen = ({
  route,
}: ScreenProps<"ProjectileLibrary">): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { rifleId, projectile } = route.params;
  const returnChoice = useReturnToLoadEditor(rifleId);
  const isCompact = useIsCompactLayout();
  const [query, setQuery] = useState("");

  return (
    <Screen
      title={t(`projectiles.${projectile}.title`)}
      helpArticleId="projectileLibrary"
      isScrollable={false}
      footer={
        <Button
          className="flex-1"
          icon={isCompact ? undefined : Package}
          label={t("projectiles.box.open")}
          onPress={() => navigation.navigate("BoxBc", { rifleId })}
        />
      }
    >
      <SearchField
        label={t(`projectiles.${projectile}.search`)}
        isLabelHidden
        placeholder={t(`projectiles.${projectile}.searchPlaceholder`)}
        value={query}
        onChange={setQuery}
      />
      <ProjectileResults
        query={query}
        initialKind={projectile === "pellet" ? "pellet" : ""}
        onSelect={(projectileId) => returnChoice({ source: "library", projectileId })}
      />
    </Screen>
  );
};
