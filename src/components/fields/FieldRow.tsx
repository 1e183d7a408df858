import { Children, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

const MINIMUM_FIELD_WIDTH = 112;

type Props = { children: ReactNode };

/** Fields side by side at equal width. They wrap on a narrow screen or with large text. */
export const FieldRow = ({ children }: Props): ReactElement => {
  const flexBasis = MINIMUM_FIELD_WIDTH * Math.max(1, useWindowDimensions().fontScale);

  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="shrink grow" style={{ flexBasis }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
};
