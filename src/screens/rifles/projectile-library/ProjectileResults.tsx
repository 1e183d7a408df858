import type { FlashListRef } from "@shopify/flash-list";
import { sort } from "d3-array";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyView, RecyclingList, SectionHeader } from "../../../components";
import {
  EMPTY_PROJECTILE_FILTER,
  filterProjectiles,
  findNearestProjectiles,
  type Projectile,
  type ProjectileFilter,
  searchProjectiles,
} from "../../../services/projectile-library";
import { isBlank } from "../../../validation";
import { ProjectileFilters } from "./ProjectileFilters";
import { ProjectileRow } from "./ProjectileRow";

type Props = {
  query: string;
  initialKind: ProjectileFilter["kind"];
  onSelect: (projectileId: string) => void;
};

/** The filters scroll with the rows, so that a small phone has room for rows above its keyboard. */
export const ProjectileResults = ({ query, initialKind, onSelect }: Props): ReactElement => {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Projectile>>(null);
  const [filter, setFilter] = useState({ ...EMPTY_PROJECTILE_FILTER, kind: initialKind });
  const exactMatches = searchProjectiles(query);
  const isExact = exactMatches.length > 0;
  const matches = isExact ? exactMatches : findNearestProjectiles(query);
  const filteredMatches = filterProjectiles(matches, filter);
  // The library is ordered by common bullet calibres, which would put .30 slugs before .177 pellets.
  const isBrowsingPellets = filter.kind === "pellet" && isBlank(query);
  const projectiles = isBrowsingPellets
    ? sort(filteredMatches, ({ weightGr }) => Number(weightGr))
    : filteredMatches;

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  const clearAction = {
    label: t("projectiles.noMatch.clearFilters"),
    onPress: () => setFilter(EMPTY_PROJECTILE_FILTER),
  };

  return (
    <View className="flex-1">
      <RecyclingList
        ref={listRef}
        data={projectiles}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectileRow projectile={item} onSelect={onSelect} />}
        ListHeaderComponent={
          <>
            <ProjectileFilters filter={filter} onChange={setFilter} />
            {projectiles.length > 0 && (
              <SectionHeader
                tone={isExact ? "accent" : "wind"}
                title={
                  isExact
                    ? t("projectiles.resultCount", { count: projectiles.length })
                    : t("projectiles.nearest.title")
                }
                detail={t(isExact ? "projectiles.provenance" : "projectiles.nearest.detail")}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyView
            icon={SearchX}
            title={t("projectiles.noMatch.title")}
            message={t(`projectiles.noMatch.${matches.length > 0 ? "filteredMessage" : "message"}`)}
            action={matches.length > 0 ? clearAction : undefined}
          />
        }
      />
    </View>
  );
};
