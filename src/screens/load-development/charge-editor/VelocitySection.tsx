import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { describeInvalidVelocities } from "../../../analytics";
import { Notice, SectionHeader } from "../../../components";
import { useDisplayUnits } from "../../../hooks";
import type { ChargeEditorProps } from "./chargeEditorProps";
import { VelocityField } from "./VelocityField";

/** In points: the border, prompt and unit of a field, and one character of its text. */
const FIELD_FRAME_WIDTH = 61;
const CHARACTER_WIDTH = 10.2;
const MINIMUM_CHARACTER_COUNT = 5;

/**
 * The fields are keyed by shot and not by charge. A change of charge therefore keeps the keyboard
 * open on the same shot, which is the order of round-robin firing.
 */
export const VelocitySection = ({ charges, charge }: ChargeEditorProps): ReactElement => {
  const { t } = useTranslation();
  const displayUnit = useDisplayUnits().velocity;
  const { fontScale } = useWindowDimensions();
  const velocities = charges.flatMap(({ shots }) =>
    shots.flatMap(({ velocity }) => velocity ?? []),
  );
  const characterCount = Math.max(
    MINIMUM_CHARACTER_COUNT,
    ...velocities.map(({ text }) => text.length),
  );
  const flexBasis = fontScale * (FIELD_FRAME_WIDTH + characterCount * CHARACTER_WIDTH);
  // One chronograph serves the whole test, so empty fields take the unit that is already in use.
  const emptyVelocity = { text: "", unit: velocities.at(0)?.unit ?? displayUnit };
  const invalidNote = describeInvalidVelocities(charges.filter(({ id }) => id !== charge.id));

  return (
    <>
      <SectionHeader title={t("loadDevelopment.figures.velocities")} />
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        {charge.shots.map((shot, shotIndex) => (
          <View key={shotIndex} className="shrink grow" style={{ flexBasis }}>
            <VelocityField
              testId={charge.testId}
              index={charge.index}
              shotIndex={shotIndex}
              value={shot.velocity ?? emptyVelocity}
            />
          </View>
        ))}
      </View>
      {invalidNote && <Notice tone="wind" message={invalidNote} />}
    </>
  );
};
