import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { hasInvalidVelocity, listVelocitiesMps } from "../../../analytics";
import { CollapsibleSection, Notice, SectionHeader } from "../../../components";
import { useContentWidth, useDisplayUnits, useLimitedFontScale } from "../../../hooks";
import { listVelocityNotes } from "../../../services/reports";
import type { ChargeEditorProps } from "./chargeEditorProps";
import { VelocityField } from "./VelocityField";

/** In points. The unit and the characters grow with the font scale; the frame includes the gap. */
const FIELD_FRAME_WIDTH = 47;
const UNIT_WIDTH = 22;
const CHARACTER_WIDTH = 10.2;
const ROW_INSET = 12;
const MINIMUM_CHARACTER_COUNT = 5;
/** More fields would push the target out of view, so they start collapsed. */
const MAXIMUM_EXPANDED_SHOT_COUNT = 5;

/**
 * The fields are keyed by shot and not by charge. A change of charge therefore keeps the keyboard
 * open on the same shot, which is the order of round-robin firing.
 */
export const VelocitySection = ({ charges, charge }: ChargeEditorProps): ReactElement => {
  const { t } = useTranslation();
  const displayUnit = useDisplayUnits().velocity;
  const fontScale = useLimitedFontScale();
  const rowWidth = useContentWidth() - 2 * ROW_INSET;
  const velocities = charges.flatMap(({ shots }) =>
    shots.flatMap(({ velocity }) => velocity ?? []),
  );
  const characterCount = Math.max(
    MINIMUM_CHARACTER_COUNT,
    ...velocities.map(({ text }) => text.length),
  );
  const fieldWidth =
    FIELD_FRAME_WIDTH + fontScale * (UNIT_WIDTH + characterCount * CHARACTER_WIDTH);
  const rowCount = Math.ceil(charge.shots.length / Math.max(1, Math.floor(rowWidth / fieldWidth)));
  const columnCount = Math.ceil(charge.shots.length / rowCount);
  // One chronograph serves the whole test, so empty fields take the unit that is already in use.
  const emptyVelocity = { text: "", unit: velocities.at(0)?.unit ?? displayUnit };
  const otherCharges = charges.filter(({ id }) => id !== charge.id);
  const title = t("loadDevelopment.figures.velocities");

  const fields = (
    <View className="-mx-1 flex-row flex-wrap gap-y-3">
      {charge.shots.map((shot, shotIndex) => (
        <View
          key={shotIndex}
          className="px-1"
          style={{ width: Math.floor(rowWidth / columnCount) }}
        >
          <VelocityField
            testId={charge.testId}
            index={charge.index}
            shotIndex={shotIndex}
            {...(shot.velocity ?? emptyVelocity)}
          />
        </View>
      ))}
    </View>
  );

  return (
    <>
      {charge.shots.length > MAXIMUM_EXPANDED_SHOT_COUNT ? (
        <CollapsibleSection
          title={title}
          summary={t("loadDevelopment.recording.velocityCount", {
            entered: listVelocitiesMps(charge.shots).length,
            total: charge.shots.length,
          })}
          hasError={charge.shots.some(hasInvalidVelocity)}
        >
          {fields}
        </CollapsibleSection>
      ) : (
        <>
          <SectionHeader title={title} />
          {fields}
        </>
      )}
      {listVelocityNotes(otherCharges).map((note) => (
        <Notice key={note} tone="wind" message={note} />
      ))}
    </>
  );
};
