import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { MAXIMUM_CONTENT_WIDTH } from "../hooks";

type Props = { children: ReactNode };

/** Centres the app on a tablet or an unfolded phone. */
export const ContentColumn = ({ children }: Props): ReactElement => (
  <View
    className="w-full flex-1 self-center overflow-hidden"
    style={{ maxWidth: MAXIMUM_CONTENT_WIDTH }}
  >
    {children}
  </View>
);
