import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

type Props = { children: ReactNode };

/**
 * Two short fields above a table. Unlike a `FieldRow` they never wrap: four digits fit at any text
 * size, and the table needs the height.
 */
export const FieldPair = ({ children }: Props): ReactElement => (
  <View className="flex-row gap-2">
    {Children.map(children, (child) => (
      <View className="flex-1">{child}</View>
    ))}
  </View>
);
