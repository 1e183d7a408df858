import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

/** Two equal columns. A read-out that is wider than one takes a row of its own. */
export const ReadoutGrid = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="-mx-1 flex-row flex-wrap gap-y-2">
    {Children.map(children, (child) => child && <View className="min-w-[50%] px-1">{child}</View>)}
  </View>
);
