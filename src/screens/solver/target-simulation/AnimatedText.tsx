import type { ReactElement } from "react";
import { StyleSheet, TextInput, useWindowDimensions } from "react-native";
import Animated, { type DerivedValue, useAnimatedProps } from "react-native-reanimated";

import { COLUMN_VALUE_FONT_SCALE, type Tone } from "../../../components";
import { useAppTheme } from "../../../hooks";
import { FONT_FAMILIES, MAXIMUM_FONT_SCALE } from "../../../theme";
import type { ShotTexts } from "./useShotFormatter";

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const styles = StyleSheet.create({
  input: { width: "100%", padding: 0, includeFontPadding: false },
  value: { fontFamily: FONT_FAMILIES["mono-bold"], fontSize: 22 },
  caption: { fontFamily: FONT_FAMILIES.mono, fontSize: 12 },
});

/** Those of the `Text` variants in `ReadoutColumn`, so that adjacent columns line up. */
const LINE_METRICS = {
  value: { lineHeight: 30, maximumFontScale: COLUMN_VALUE_FONT_SCALE },
  caption: { lineHeight: 18, maximumFontScale: MAXIMUM_FONT_SCALE },
};

type Props = {
  sharedTexts: DerivedValue<ShotTexts>;
  name: keyof ShotTexts;
  variant: "value" | "caption";
  tone: Tone;
};

/** Text that changes without a render. Only `TextInput` has its content as a native prop. */
export const AnimatedText = ({ sharedTexts, name, variant, tone }: Props): ReactElement => {
  const { colors } = useAppTheme();
  const { lineHeight, maximumFontScale } = LINE_METRICS[variant];
  const minHeight = lineHeight * Math.min(useWindowDimensions().fontScale, maximumFontScale);
  const animatedProps = useAnimatedProps(() => {
    const text = sharedTexts.get()[name];
    return { text, defaultValue: text };
  });

  return (
    <AnimatedTextInput
      testID={`shot-${name}`}
      aria-hidden
      readOnly
      maxFontSizeMultiplier={maximumFontScale}
      animatedProps={animatedProps}
      style={[styles.input, styles[variant], { color: colors[tone], minHeight }]}
    />
  );
};
