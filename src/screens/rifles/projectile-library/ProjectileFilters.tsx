import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CollapsibleSection, FieldRow, SegmentedControl, SelectField } from "../../../components";
import { useIsCompactLayout } from "../../../hooks";
import {
  CALIBRES,
  FILTER_KINDS,
  listMakers,
  type ProjectileFilter,
} from "../../../services/projectile-library";
import { joinSummary } from "../../../units";

type Props = { filter: ProjectileFilter; onChange: (filter: ProjectileFilter) => void };

export const ProjectileFilters = ({ filter, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  const fields = (
    <View className="gap-2">
      <FieldRow>
        <SelectField
          label={t("projectiles.filters.calibre")}
          isLabelHidden
          options={[
            { value: "", label: t("projectiles.allCalibres") },
            ...CALIBRES.map(({ label }) => ({ value: label, label })),
          ]}
          value={filter.calibre}
          onChange={(calibre) => onChange({ ...filter, calibre })}
        />
        <SelectField
          label={t("projectiles.filters.maker")}
          isLabelHidden
          options={[
            { value: "", label: t("projectiles.allMakers") },
            ...listMakers().map((maker) => ({ value: maker, label: maker })),
          ]}
          value={filter.maker}
          onChange={(maker) => onChange({ ...filter, maker })}
        />
      </FieldRow>
      <SegmentedControl<ProjectileFilter["kind"]>
        accessibilityLabel={t("projectiles.filters.kind")}
        options={[
          { value: "", label: t("projectiles.allKinds") },
          ...FILTER_KINDS.map((kind) => ({
            value: kind,
            label: t(`projectiles.kinds.${kind}`),
          })),
        ]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </View>
  );
  if (!isCompact) return fields;

  const summary = joinSummary([
    filter.calibre,
    filter.maker,
    filter.kind && t(`projectiles.kinds.${filter.kind}`),
  ]);
  return (
    <CollapsibleSection
      title={t("projectiles.filters.title")}
      summary={summary || t("projectiles.filters.none")}
    >
      {fields}
    </CollapsibleSection>
  );
};
